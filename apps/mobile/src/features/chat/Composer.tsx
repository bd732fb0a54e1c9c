import { MAX_QUESTION_LENGTH } from '@legal-rights/contracts/questions';
import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import { use, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import {
  Column,
  MaxFontScaleContext,
  RADIUS,
  SPACING,
  Text,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
  useColors,
} from '../../ui';
import { VoiceInput } from '../voice/VoiceInput';
import type { ChatParams } from './chatParams';
import { ComposerActions } from './ComposerActions';
import { ComposerStatus } from './ComposerStatus';
import { useComposer } from './useComposer';

/** Well above the question limit, so that a long paste gets a message instead of being cut silently. */
const MAX_INPUT_LENGTH = 10 * MAX_QUESTION_LENGTH;

interface Props {
  chat: ChatParams;
  /** The tall layout of Home. */
  isExpanded?: boolean;
  onSent: (questionId: string) => void;
}

export const Composer = observer(function Composer({
  chat,
  isExpanded = false,
  onSent,
}: Props): ReactElement {
  const colors = useColors();
  const maxFontScale = use(MaxFontScaleContext);
  const composer = useComposer(chat, onSent);
  const { text, errorCode, setText } = composer;
  const compactPlaceholder = chat.conversationId ? t`Уточніть…` : t`Що сталося?`;
  // It is on the side where the composer grows, so the input does not move when the status appears.
  const status = <ComposerStatus text={text} errorCode={errorCode} />;
  return (
    <VoiceInput draftKey={composer.draftKey}>
      {!isExpanded && status}
      <Column gap={isExpanded ? 'md' : 'sm'} style={!isExpanded && styles.compact}>
        <Column gap="xs" isFlexible={!isExpanded}>
          <TextInput
            multiline
            aria-label={t`Ваше запитання`}
            placeholder={
              isExpanded ? t`Що сталося? Опишіть своїми словами, без імен і адрес` : compactPlaceholder
            }
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.primary}
            maxLength={MAX_INPUT_LENGTH}
            maxFontSizeMultiplier={maxFontScale}
            value={text}
            onChangeText={setText}
            style={[
              styles.input,
              isExpanded && styles.expandedInput,
              { color: colors.text, borderColor: errorCode ? colors.dangerText : colors.outline },
            ]}
          />
          {errorCode && (
            <Text variant="secondary" color="dangerText" role="alert">
              {getErrorMessage(errorCode)}
            </Text>
          )}
        </Column>
        <ComposerActions composer={composer} isExpanded={isExpanded} />
      </Column>
      {isExpanded && status}
    </VoiceInput>
  );
});

const styles = StyleSheet.create({
  compact: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    ...TYPOGRAPHY.body,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 144,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md - 1,
    borderWidth: 1,
    borderRadius: RADIUS,
    textAlignVertical: 'top',
  },
  expandedInput: { minHeight: 96, maxHeight: 264 },
});
