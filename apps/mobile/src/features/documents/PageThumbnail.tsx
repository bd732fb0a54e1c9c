import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, useColors } from '../../ui';
import type { Page } from './PageListStore';

export function PageThumbnail({ page: { uri, isUnclear } }: { page: Page }): ReactElement {
  const colors = useColors();
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      accessibilityLabel=""
      style={[styles.image, { borderColor: isUnclear ? colors.dangerText : colors.divider }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: 54, height: 72, borderRadius: RADIUS / 2, borderWidth: 1 },
});
