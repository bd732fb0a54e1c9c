import type { ProvisionResponse } from '@legal-rights/contracts/legislation';
import { t } from '@lingui/core/macro';
import type { ComponentRef, ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, FolderCard, SPACING, Text, useColors } from '../../ui';
import { findScrollTarget } from './findScrollTarget';

const MARKER_WIDTH = 3;

interface Props {
  provision: ProvisionResponse;
  citedIndexes: readonly number[];
  scrollTargetRef: Ref<ComponentRef<typeof View>>;
  onScrollTargetLayout: () => void;
}

export function OfficialText({
  provision: { paragraphs, notes },
  citedIndexes,
  scrollTargetRef,
  onScrollTargetLayout,
}: Props): ReactElement {
  const colors = useColors();
  if (paragraphs.length === 0) {
    return <Banner message={t`Офіційний текст ще не завантажено. Прочитайте його за посиланням нижче.`} />;
  }
  const scrollTargetIndex = findScrollTarget(citedIndexes);
  return (
    <FolderCard label={t`Офіційний текст`} isPadded={false}>
      <View style={styles.paragraphs}>
        {paragraphs.map((text, index) => {
          const isCited = citedIndexes.includes(index);
          return (
            <View
              key={index}
              ref={index === scrollTargetIndex ? scrollTargetRef : undefined}
              onLayout={index === scrollTargetIndex ? onScrollTargetLayout : undefined}
              style={[
                styles.paragraph,
                isCited && { backgroundColor: colors.primaryContainer, borderLeftColor: colors.primary },
              ]}
            >
              {isCited && !citedIndexes.includes(index - 1) && (
                <Text variant="mono" color="primary">{t`ЦИТОВАНЕ МІСЦЕ`}</Text>
              )}
              <Text selectable>{text}</Text>
              {notes
                .filter((note) => note.paragraphIndex === index)
                .map((note) => (
                  <Banner key={note.text} tone="caution" message={note.text} />
                ))}
            </View>
          );
        })}
      </View>
    </FolderCard>
  );
}

const styles = StyleSheet.create({
  paragraphs: { paddingVertical: SPACING.sm },
  paragraph: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg - MARKER_WIDTH,
    paddingRight: SPACING.lg,
    borderLeftWidth: MARKER_WIDTH,
    borderLeftColor: 'transparent',
  },
});
