import type { CitedText } from '@legal-rights/content/deadlines';
import { renderFines } from '@legal-rights/content/fines';
import type { Citation } from '@legal-rights/contracts/legislation';
import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { Column, FolderCard, Text } from '../../ui';
import { SourceList } from '../provisions/SourceList';

export function RuleText({
  title,
  rule,
  children,
}: {
  title: string;
  rule: CitedText;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="strong" role="heading">
        {title}
      </Text>
      <Text>{renderFines(rule.text)}</Text>
      {children}
    </Column>
  );
}

/** Holds `RuleText` children, followed by their sources. */
export function RuleCard({
  label,
  citations,
  children,
}: {
  label: string;
  citations: Citation[];
  children: ReactNode;
}): ReactElement {
  return (
    <FolderCard label={label}>
      <Column gap="lg">
        {children}
        <SourceList citations={citations} />
        <Text variant="secondary">{t`Підготовлено ШІ за текстом закону. Це правова інформація, яка не замінює юриста.`}</Text>
      </Column>
    </FolderCard>
  );
}
