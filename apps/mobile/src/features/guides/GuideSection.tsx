import type { Guide, GuideItem } from '@legal-rights/content/guides';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../runtime/hooks';
import {
  Column,
  Disclosure,
  Divider,
  FolderCard,
  ListItem,
  SPACING,
  Text,
  type IconName,
  type Tone,
} from '../../ui';
import { collectCitations } from '../provisions/collectCitations';
import { ProvisionChangeStore } from '../provisions/ProvisionChangeStore';
import { GuideStatement } from './GuideStatement';

interface Props {
  label: string;
  icon: IconName;
  items: readonly (GuideItem & { period?: string })[];
  sources: Guide['sources'];
  /** Numbers the items, starting with this one. */
  firstNumber?: number;
  variant?: 'body' | 'strong';
}

function Statements({ items, sources, firstNumber, variant }: Props): ReactElement[] {
  return items.map((item, index) => {
    const statement = <GuideStatement item={item} sources={sources} variant={variant} />;
    return firstNumber === undefined ? (
      <Column key={item.text} gap="md">
        {index > 0 && <Divider />}
        <Column>
          {item.period !== undefined && (
            <Text variant="strong" color="cautionText">
              {item.period}
            </Text>
          )}
          {statement}
        </Column>
      </Column>
    ) : (
      <ListItem key={item.text} number={firstNumber + index}>
        {statement}
      </ListItem>
    );
  });
}

export function GuideSection({ tone, ...props }: Props & { tone?: Tone }): ReactElement | null {
  if (props.items.length === 0) return null;
  return (
    <FolderCard label={props.label} icon={props.icon} tone={tone}>
      <Statements {...props} />
    </FolderCard>
  );
}

/** Starts expanded when it cites a changed provision, so that the flag is visible. */
export const CollapsibleGuideSection = observer(function CollapsibleGuideSection(
  props: Props,
): ReactElement | null {
  const { label, icon, items, sources } = props;
  const changes = useStore(ProvisionChangeStore);
  if (items.length === 0) return null;
  const periods = new Set(items.flatMap(({ period }) => period ?? []));
  return (
    <Disclosure
      title={label}
      icon={icon}
      preview={[...periods].join(', ') || undefined}
      isExpandedByDefault={collectCitations(items, sources).some((citation) => changes.isChanged(citation))}
    >
      <Column gap="md" style={styles.statements}>
        <Statements {...props} />
      </Column>
    </Disclosure>
  );
});

const styles = StyleSheet.create({ statements: { padding: SPACING.lg, paddingTop: SPACING.xs } });
