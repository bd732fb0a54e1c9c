import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { SPACING, useColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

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
  /** Makes the row a disclosure button with this state. */
  isExpanded?: boolean;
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
  isExpanded,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const isRadio = isChecked !== undefined;
  const isDisclosure = isExpanded !== undefined;
  const isLink = onPress !== undefined && trailing === undefined && !isRadio;
  const hasChevron = isDisclosure || (isLink && !isTextLarge);
  const disclosureIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  const content = (
    <Row gap="md" style={[styles.row, { borderTopColor: colors.divider }]}>
      {isRadio && <Icon name={isChecked ? 'radiobox-marked' : 'radiobox-blank'} />}
      {icon && !isTextLarge && <Icon name={icon} color={isDanger ? 'dangerText' : 'primary'} />}
      <Column isFlexible>
        <Text variant={isDisclosure ? 'strong' : 'body'} color={isDanger ? 'dangerText' : 'text'}>
          {title}
        </Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
        {detail !== undefined && (
          <Text variant="mono" style={styles.detail}>
            {detail}
          </Text>
        )}
      </Column>
      {hasChevron ? (
        <Icon name={isDisclosure ? disclosureIcon : 'chevron-right'} color="outline" />
      ) : (
        trailing
      )}
    </Row>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
    >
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
