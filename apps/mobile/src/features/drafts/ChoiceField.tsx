import { CHOICE_SEPARATOR } from '@legal-rights/content/drafts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Column, Icon, Row, SPACING, Text, TOUCH_TARGET_SIZE } from '../../ui';

const RADIO_ICONS = { checked: 'radiobox-marked', unchecked: 'radiobox-blank' } as const;
const CHECKBOX_ICONS = { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' } as const;

interface Props {
  label: string;
  hint?: string;
  options: { id: string; label: string }[];
  isMultiple: boolean;
  /** Option ids separated by `CHOICE_SEPARATOR`. */
  value: string;
  errorMessage?: string;
  onChangeText: (value: string) => void;
}

export function ChoiceField({
  label,
  hint,
  options,
  isMultiple,
  value,
  errorMessage,
  onChangeText,
}: Props): ReactElement {
  const selectedIds = options.map(({ id }) => id).filter((id) => value.split(CHOICE_SEPARATOR).includes(id));
  const icons = isMultiple ? CHECKBOX_ICONS : RADIO_ICONS;

  function toggleOption(optionId: string): string[] {
    return selectedIds.includes(optionId)
      ? selectedIds.filter((id) => id !== optionId)
      : [...selectedIds, optionId];
  }

  return (
    <Column role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      <Text variant="secondary">{label}</Text>
      {errorMessage !== undefined && (
        <Text variant="secondary" color="dangerText" role="alert">
          {errorMessage}
        </Text>
      )}
      {options.map((option) => {
        const isChecked = selectedIds.includes(option.id);
        return (
          <TouchableRipple
            key={option.id}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChecked}
            onPress={() =>
              onChangeText(isMultiple ? toggleOption(option.id).join(CHOICE_SEPARATOR) : option.id)
            }
          >
            <Row gap="md" style={styles.option}>
              <Icon name={isChecked ? icons.checked : icons.unchecked} />
              <Column isFlexible>
                <Text>{option.label}</Text>
              </Column>
            </Row>
          </TouchableRipple>
        );
      })}
      {hint !== undefined && <Text variant="secondary">{hint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ option: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.sm } });
