import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { TONES, type Tone } from './palette';
import { MaxFontScaleContext, Text } from './Text';
import { MAX_PINNED_FONT_SCALE, RADIUS, SPACING, useColors } from './theme';

interface Props {
  /** Text of the index tab, shown in upper case. */
  label?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown on the background, to the right of the tab. */
  accessory?: ReactNode;
  /** Set to false for rows or toolbars that reach the edges of the card. */
  isPadded?: boolean;
  style?: ViewProps['style'];
  children: ReactNode;
}

export function FolderCard({
  label,
  icon,
  tone = 'primary',
  accessory,
  isPadded = true,
  style,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={style}>
      <Row align="stretch">
        <Row gap="sm" style={[styles.tab, { backgroundColor: colors[background] }]}>
          {icon && <Icon name={icon} color={foreground} size={label ? 18 : 24} />}
          {label !== undefined && (
            <Text variant="mono" color={foreground} style={styles.label}>
              {label}
            </Text>
          )}
        </Row>
        <View aria-hidden style={styles.tabEdge}>
          <Svg
            style={StyleSheet.absoluteFill}
            width="100%"
            height="100%"
            viewBox="0 0 22 30"
            preserveAspectRatio="none"
          >
            <Path d="M0 0h2q4 0 6 4l14 26H0z" fill={colors[background]} />
          </Svg>
        </View>
        <View style={styles.accessory}>
          <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{accessory}</MaxFontScaleContext>
        </View>
      </Row>
      <Column
        gap={isPadded ? 'md' : undefined}
        style={[styles.body, isPadded && styles.padded, { backgroundColor: colors.surface }]}
      >
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexShrink: 1,
    minHeight: 30,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderTopLeftRadius: RADIUS,
  },
  // The overlap hides the antialiasing seam between the tab and its slanted edge.
  tabEdge: { width: 22, marginLeft: -1 },
  label: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
  accessory: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center' },
  body: { flexGrow: 1, borderRadius: RADIUS, borderTopLeftRadius: 0, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
});
