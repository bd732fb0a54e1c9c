import type { Citation } from '@legal-rights/contracts/legislation';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Column, Text } from '../../ui';
import { CitationChips } from './CitationChips';

export function SourceList({ citations }: { citations: readonly Citation[] }): ReactElement | null {
  if (citations.length === 0) return null;
  return (
    <Column>
      <Text variant="mono" role="heading">{t`ДЖЕРЕЛА`}</Text>
      <CitationChips citations={citations} />
    </Column>
  );
}
