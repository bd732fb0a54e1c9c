import type { RiskyClause } from '@legal-rights/contracts/documents';
import { t } from '@lingui/core/macro';
import { Fragment, type ReactElement } from 'react';
import { Column, Divider, FolderCard, Quote, Text } from '../../ui';
import { CitationChips } from '../provisions/CitationChips';

export function RiskyClausesCard({ clauses }: { clauses: RiskyClause[] }): ReactElement | null {
  const clauseCount = clauses.length;
  // `signingCaution` already states that no risky clause was found.
  if (clauseCount === 0) return null;
  return (
    <FolderCard label={t`Ризиковані пункти`} tone="danger">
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
