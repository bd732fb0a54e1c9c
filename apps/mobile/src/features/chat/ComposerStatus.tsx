import { MAX_QUESTION_LENGTH } from '@legal-rights/contracts/questions';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Column, Row, Text } from '../../ui';
import { ProfileStore } from '../profile/ProfileStore';
import { QuotaCounter } from '../profile/QuotaCounter';
import type { ComposerState } from './useComposer';

/** The free plan's remaining questions and the length of the draft. */
export const ComposerStatus = observer(function ComposerStatus({
  text,
  errorCode,
}: Pick<ComposerState, 'text' | 'errorCode'>): ReactElement | null {
  if (useStore(ProfileStore).isPro && text === '') return null;
  return (
    <Row gap="sm">
      <Column isFlexible>
        <QuotaCounter />
      </Column>
      {text !== '' && (
        <Text variant="mono" color={errorCode ? 'dangerText' : 'secondaryText'}>
          {text.length}/{MAX_QUESTION_LENGTH}
        </Text>
      )}
    </Row>
  );
});
