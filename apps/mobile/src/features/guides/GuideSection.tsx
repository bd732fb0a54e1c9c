import type { Guide, GuideItem } from '@legal-rights/content/guides';
import type { ReactElement } from 'react';
import { Column, Divider, FolderCard, ListItem, Text, type IconName, type Tone } from '../../ui';
import { GuideStatement } from './GuideStatement';

interface Props {
  label: string;
  icon: IconName;
  tone?: Tone;
  items: readonly (GuideItem & { period?: string })[];
  sources: Guide['sources'];
  /** Numbers the items, starting with this one. */
  firstNumber?: number;
  variant?: 'body' | 'strong';
}

export function GuideSection({
  items,
  sources,
  firstNumber,
  variant,
  ...cardProps
}: Props): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <FolderCard {...cardProps}>
      {items.map((item, index) => {
        const statement = <GuideStatement item={item} sources={sources} variant={variant} />;
        return firstNumber === undefined ? (
          <Column key={item.text} gap="md">
            {index > 0 && <Divider />}
            <Column>
              {item.period !== undefined && <Text variant="heading">{item.period}</Text>}
              {statement}
            </Column>
          </Column>
        ) : (
          <ListItem key={item.text} number={firstNumber + index}>
            {statement}
          </ListItem>
        );
      })}
    </FolderCard>
  );
}
