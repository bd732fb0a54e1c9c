import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, Text, useColors } from '../../ui';
import { COUNTDOWN_SECONDS } from './SosAlert';

const MAX_DIAL_SIZE = 240;
const RADIUS = 46;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 6 };

export function CountdownDial({ remainingSeconds }: { remainingSeconds: number }): ReactElement {
  const colors = useColors();
  const size = Math.min(MAX_DIAL_SIZE, useWindowDimensions().height / 3.5);
  return (
    <View role="timer" aria-live="assertive" style={[styles.dial, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING_PROPS} fill={colors.surface} stroke={colors.divider} />
          <Circle
            {...RING_PROPS}
            fill="none"
            stroke={colors.danger}
            strokeDasharray={[(CIRCUMFERENCE * remainingSeconds) / COUNTDOWN_SECONDS, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        </Svg>
      </View>
      {remainingSeconds > 0 ? (
        <Text
          variant="title"
          color="dangerText"
          allowFontScaling={false}
          style={{ fontSize: size / 2, lineHeight: size * 0.65 }}
        >
          {remainingSeconds}
        </Text>
      ) : (
        <Icon name="crosshairs-gps" color="dangerText" size={size / 2.5} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
