import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, Section, Sheet, SPACING } from '../../ui';

interface Props<Item> {
  items: readonly Item[];
  /** Returns a keyed row. */
  renderItem: (item: Item) => ReactElement;
}

/** Rows grouped by topic, with chips that narrow the list to one topic. */
export function TopicList<Item extends { topic: string }>({ items, renderItem }: Props<Item>): ReactElement {
  const [selectedTopic, setSelectedTopic] = useState<string>();
  const topics = [...new Set(items.map(({ topic }) => topic))];
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filter}
        contentContainerStyle={styles.chips}
      >
        {topics.map((topic) => (
          <Chip
            key={topic}
            label={topic}
            isChecked={topic === selectedTopic}
            onPress={() => setSelectedTopic(topic === selectedTopic ? undefined : topic)}
          />
        ))}
      </ScrollView>
      {(selectedTopic ? [selectedTopic] : topics).map((topic) => (
        <Section key={topic} title={topic}>
          <Sheet>{items.filter((item) => item.topic === topic).map(renderItem)}</Sheet>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
