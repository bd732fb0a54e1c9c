import type { RiskyClause } from '@legal-rights/contracts/documents';
import { t } from '@lingui/core/macro';
import { Fragment, type ReactElement } from 'react';
import { Column, Divider, FolderCard, Quote, Text } from '../../ui';
import { CitationChips } from '../provisions/CitationChips';

interface Props {
  clauses: RiskyClause[];
  /** Shown when `clauses` is empty. */
  emptyMessage: string | undefined;
}

export function RiskyClausesCard({ clauses, emptyMessage }: Props): ReactElement {
  const clauseCount = clauses.length;
  return (
    <FolderCard label={t`Ризиковані пункти`} tone={clauseCount > 0 ? 'danger' : 'primary'}>
      {clauseCount === 0 && <Text>{emptyMessage}</Text>}
      {clauses.map(({ title, quote, pageNumber, explanation, citations }, index) => {
        const clauseNumber = index + 1;
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Column gap="sm">
              <Column>
                <Text variant="mono">{t`${clauseNumber} з ${clauseCount} · сторінка ${pageNumber}`}</Text>
                <Text variant="strong" role="heading">
                  {title}
                </Text>
              </Column>
              <Quote text={quote} />
              <Text selectable>{explanation}</Text>
              <CitationChips citations={citations} />
            </Column>
          </Fragment>
        );
      })}
    </FolderCard>
  );
}
