import { CATEGORY_CONTENT } from '@legal-rights/content/categories';
import { CATEGORIES } from '@legal-rights/contracts/category';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { Column, FolderCard, Row, Section, Text } from '../../ui';
import { CATEGORY_ICONS } from './categoryIcons';

/** Below this window width, divided by the font scale, a tile of two columns breaks words. */
const MIN_TWO_COLUMN_WIDTH = 310;

export function CategoryTiles(): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '40%';
  return (
    <Section title={t`Теми`}>
      <Row gap="md" align="stretch" isWrapping>
        {CATEGORIES.map((category) => (
          <Pressable
            key={category}
            role="button"
            onPress={() => navigation.navigate('Category', { category })}
            style={({ pressed }) => [styles.tile, { flexBasis }, pressed && styles.pressed]}
          >
            <FolderCard icon={CATEGORY_ICONS[category]} style={styles.tile}>
              <Column gap="xs">
                <Text variant="strong">{CATEGORY_CONTENT[category].title}</Text>
                <Text variant="secondary">{CATEGORY_CONTENT[category].summary}</Text>
              </Column>
            </FolderCard>
          </Pressable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 }, pressed: { opacity: 0.7 } });
