import { getInitials } from '@legal-rights/content/lawyers';
import type { Lawyer } from '@legal-rights/contracts/lawyers';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, Text, useColors } from '../../ui';

/** The initials show while the photo is loading, unavailable or absent. */
export function LawyerPhoto({ lawyer, size }: { lawyer: Lawyer; size: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: useColors().primaryContainer }]}
    >
      <Text variant="title" color="primary" allowFontScaling={false}>
        {getInitials(lawyer.fullName)}
      </Text>
      {lawyer.photoUrl !== null && (
        <Image source={lawyer.photoUrl} recyclingKey={lawyer.id} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
