import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../runtime/hooks';
import { Banner, MAX_PINNED_FONT_SCALE, MaxFontScaleContext, SPACING } from '../ui';

export function OfflineBanner(): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        <Banner
          tone="caution"
          icon="cloud-off-outline"
          message={t`Немає зв’язку: запитання не надсилаються. SOS і збережене працюють.`}
        />
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
