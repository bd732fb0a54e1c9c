import { HOTLINES, type HotlineId } from '@legal-rights/content/hotlines';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, SheetRow, Text } from '../../ui';
import { useCallPhone } from './useCallPhone';

/** Keeps the longest number on one line of a 320-point screen. */
const MAX_PHONE_FONT_SCALE = 1.5;

export function HotlineRow({ hotlineId }: { hotlineId: HotlineId }): ReactElement {
  const callPhone = useCallPhone();
  const { title, description, phone } = HOTLINES[hotlineId];
  return (
    <SheetRow
      title={title}
      description={description}
      detail={
        <Text
          variant="mono"
          color="primary"
          maxFontSizeMultiplier={MAX_PHONE_FONT_SCALE}
          style={styles.phone}
        >
          {phone}
        </Text>
      }
      trailing={<Icon name="phone-outline" />}
      onPress={() => callPhone(phone)}
    />
  );
}

const styles = StyleSheet.create({ phone: { fontSize: 16 } });
