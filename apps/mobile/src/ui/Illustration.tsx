import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Icon, type IconName } from './Icon';
import { useColors } from './theme';

/** A line drawing of a folder with two sheets. `icon` is printed on its cover. */
export function Illustration({ icon, width = 152 }: { icon: IconName; width?: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { width }]}>
      <Svg width="100%" height="100%" viewBox="0 0 152 120">
        <G stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
          <Path d="M14 30q0-5 5-5h26l10 12h78q5 0 5 5v70H14z" fill={colors.primaryContainer} />
          <Rect
            x={40}
            y={14}
            width={62}
            height={80}
            rx={3}
            transform="rotate(-7 71 54)"
            fill={colors.surface}
          />
          <G transform="rotate(6 93 46)">
            <Rect x={62} y={6} width={62} height={80} rx={3} fill={colors.surface} />
            <Path d="M73 20h22M73 30h40M73 40h40" />
          </G>
          <Path d="M7 59q-1-6 5-6h128q6 0 5 6l-6 54q-1 5-6 5H19q-5 0-6-5z" fill={colors.primaryContainer} />
        </G>
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={Math.round(width * 0.24)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 152 / 120 },
  icon: { position: 'absolute', top: '56%', left: 0, right: 0, alignItems: 'center' },
});
