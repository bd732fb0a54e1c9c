import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { SPACING, useColors } from './theme';

interface Props {
  title: string;
  description?: string;
  /** Monospaced line for a date, a number or a reference. */
  detail?: ReactNode;
  icon?: IconName;
  /** Replaces the chevron. Pass null for none. */
  trailing?: ReactNode;
  isDanger?: boolean;
  /** Makes the row a radio button with this state. */
  isChecked?: boolean;
  onPress?: () => unknown;
}

export function SheetRow({
  title,
  description,
  detail,
  icon,
  trailing,
  isDanger,
  isChecked,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const isRadio = isChecked !== undefined;
  const hasChevron = onPress !== undefined && trailing === undefined && !isRadio;
  const content = (
    <Row gap="md" style={[styles.row, { borderTopColor: colors.divider }]}>
      {isRadio && <Icon name={isChecked ? 'radiobox-marked' : 'radiobox-blank'} />}
      {icon && <Icon name={icon} color={isDanger ? 'dangerText' : 'primary'} />}
      <Column isFlexible>
        <Text color={isDanger ? 'dangerText' : 'text'}>{title}</Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
        {detail !== undefined && (
          <Text variant="mono" style={styles.detail}>
            {detail}
          </Text>
        )}
      </Column>
      {hasChevron ? <Icon name="chevron-right" color="outline" /> : trailing}
    </Row>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple role={isRadio ? 'radio' : 'button'} aria-checked={isChecked} onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  detail: { marginTop: SPACING.xs },
});
