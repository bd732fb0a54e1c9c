import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button, Column, IconButton, Row } from '../../ui';
import { VoiceButton } from '../voice/VoiceButton';
import type { ComposerState } from './useComposer';

interface Props {
  composer: ComposerState;
  isExpanded: boolean;
}

/** The buttons of the composer, on Home and in Chat. */
export function ComposerActions({ composer, isExpanded }: Props): ReactElement {
  const sendProps = { label: t`Запитати`, isDisabled: !composer.canSend, onPress: composer.sendDraft };
  return (
    <Row gap="sm">
      <VoiceButton draftKey={composer.draftKey} />
      {isExpanded ? (
        <Column isFlexible>
          <Button {...sendProps} />
        </Column>
      ) : (
        <IconButton isFilled icon="arrow-up" {...sendProps} />
      )}
    </Row>
  );
}
