import { CATEGORY_CONTENT } from '@legal-rights/content/categories';
import { GUIDES } from '@legal-rights/content/guides';
import { CATEGORIES, type Category } from '@legal-rights/contracts/category';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, FolderCard, Row, Sheet, SPACING } from '../../ui';
import { GuideRows } from './GuideRows';

const URGENT_GUIDES = GUIDES.filter((guide) => guide.isUrgent);
const OTHER_GUIDES = GUIDES.filter((guide) => !guide.isUrgent);

/** Every guide, urgent ones first, with a category filter. */
export function GuideCatalog(): ReactElement {
  const [selectedCategory, setSelectedCategory] = useState<Category>();
  const categories: readonly Category[] = selectedCategory ? [selectedCategory] : CATEGORIES;
  const labels = { tcc: t`ТЦК`, traffic: t`Дорога`, family_social: t`Сім’я`, general: t`Інше` };
  return (
    <>
      <Row isWrapping style={styles.filters}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={labels[category]}
            isChecked={category === selectedCategory}
            onPress={() => setSelectedCategory(category === selectedCategory ? undefined : category)}
          />
        ))}
      </Row>
      <FolderCard icon="clock-alert-outline" label={t`Відбувається зараз`} isPadded={false}>
        <Sheet>
          <GuideRows guides={URGENT_GUIDES.filter((guide) => categories.includes(guide.category))} />
        </Sheet>
      </FolderCard>
      {categories.map((category) => (
        <FolderCard key={category} label={CATEGORY_CONTENT[category].title} isPadded={false}>
          <Sheet>
            <GuideRows guides={OTHER_GUIDES.filter((guide) => guide.category === category)} />
          </Sheet>
        </FolderCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ filters: { columnGap: SPACING.sm, marginVertical: -SPACING.md } });
