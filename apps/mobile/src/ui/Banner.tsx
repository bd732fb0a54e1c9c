import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { TONES, type Tone } from './palette';
import { Text } from './Text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  caution: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
}: Props): ReactElement {
  const { background, foreground } = TONES[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      gap="md"
      align="flex-start"
      style={[styles.banner, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} color={foreground} size={20} />
      <Column isFlexible>
        {title !== undefined && (
          <Text variant="strong" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Text variant="strong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', marginBottom: -SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { opacity: 0.7 },
});
