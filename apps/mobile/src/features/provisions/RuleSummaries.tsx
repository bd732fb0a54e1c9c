import type { ProvisionResponse } from '@legal-rights/contracts/legislation';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { Button, FolderCard, ListItem, Text } from '../../ui';

const UNCITED_PREVIEW_COUNT = 3;

interface Props {
  rules: ProvisionResponse['rules'];
  citedIndexes: readonly number[];
}

export function RuleSummaries({ rules, citedIndexes }: Props): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rules.length === 0) return null;

  const citedRules = rules.filter((rule) =>
    rule.paragraphIndexes.some((index) => citedIndexes.includes(index)),
  );
  const previewRules = citedRules.length > 0 ? citedRules : rules.slice(0, UNCITED_PREVIEW_COUNT);
  const shownRules = isExpanded ? rules : previewRules;
  const hiddenCount = rules.length - shownRules.length;
  return (
    <FolderCard label={t`Простими словами`}>
      {shownRules.map(({ summary }) => (
        <ListItem key={summary}>{summary}</ListItem>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t`Показати ще ${hiddenCount}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="secondary">{t`Цей переказ написав ШІ. Юридичну силу має лише офіційний текст.`}</Text>
    </FolderCard>
  );
}
