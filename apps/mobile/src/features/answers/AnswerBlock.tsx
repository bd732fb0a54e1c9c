import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Disclosure, Divider, ListItem, Quote, SPACING, Text } from '../../ui';
import type { AnswerLine } from './parseAnswer';

/** Prevents a line break inside a reference such as `п. 23` or `№ 560`. */
function joinReferences(text: string): string {
  return text.replace(/([ (](?:ст\.|п\.|ч\.|№)) (?=\d)/g, '$1\u00a0');
}

function Line({ kind, text: sourceText, number }: AnswerLine): ReactElement {
  const text = joinReferences(sourceText);
  switch (kind) {
    case 'lead':
      return (
        <Text variant="heading" selectable>
          {text}
        </Text>
      );
    case 'heading':
      return (
        <Text variant="strong" role="heading">
          {text}
        </Text>
      );
    case 'item':
      return <ListItem number={number}>{text}</ListItem>;
    case 'quote':
      return <Quote text={text} />;
    case 'paragraph':
      return <Text selectable>{text}</Text>;
  }
}

interface Props {
  lines: AnswerLine[];
  /** Collapses the block if it is a heading followed only by quotations. */
  isCollapsible?: boolean;
}

export function AnswerBlock({ lines, isCollapsible }: Props): ReactElement {
  const [firstLine, ...otherLines] = lines;
  const isQuotation = otherLines.length > 0 && otherLines.every(({ kind }) => kind === 'quote');
  if (isCollapsible && isQuotation && firstLine?.kind === 'heading') {
    return (
      <View style={styles.disclosure}>
        <Disclosure title={firstLine.text.slice(0, -1)}>
          <View style={styles.quotation}>
            <AnswerBlock lines={otherLines} />
          </View>
        </Disclosure>
        <Divider />
      </View>
    );
  }
  return (
    <Column gap="sm">
      {lines.map((line, index) => (
        <Line key={index} {...line} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  disclosure: { marginHorizontal: -SPACING.lg },
  quotation: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
