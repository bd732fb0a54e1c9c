import type { ReactElement } from 'react';
import { Column, ListItem, Quote, Text } from '../../ui';
import type { AnswerLine } from './parseAnswer';

function Line({ kind, text, number }: AnswerLine): ReactElement {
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

export function AnswerBlock({ lines }: { lines: AnswerLine[] }): ReactElement {
  return (
    <Column gap="sm">
      {lines.map((line, index) => (
        <Line key={index} {...line} />
      ))}
    </Column>
  );
}
