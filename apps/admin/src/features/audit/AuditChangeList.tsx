import { LANGUAGE_NAMES, SPECIALISATION_NAMES } from '@legal-rights/content/lawyers';
import type { AuditChanges, AuditValue } from '@legal-rights/contracts/admin/audit';
import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { PROFILE_FIELD_LABELS } from '../lawyers/labels.ts';
import { REPORT_STATUS_LABELS } from '../reports/labels.ts';

const MAX_EXPANDED_CHANGE_COUNT = 3;

const FIELD_LABELS: Record<string, string> = {
  ...PROFILE_FIELD_LABELS,
  photoHash: 'Відбиток фото',
  certificateNumber: 'Свідоцтво',
  active: 'Показувати',
  status: 'Стан',
  correctionLength: 'Знаків у виправленні',
};

const VALUE_LABELS: Record<string, Record<string, string>> = {
  categories: SPECIALISATION_NAMES,
  languages: LANGUAGE_NAMES,
  status: REPORT_STATUS_LABELS,
};

function formatValue(field: string, value: AuditValue): string {
  if (value === null || value === '') return '—';
  if (typeof value === 'boolean') return value ? 'так' : 'ні';
  return [value]
    .flat()
    .map((item) => VALUE_LABELS[field]?.[item] ?? item)
    .join(', ');
}

export function AuditChangeList({ changes }: { changes: AuditChanges }): ReactElement {
  const lines = Object.entries(changes).map(([field, { from, to }]) => (
    <Box key={field} sx={{ overflowWrap: 'anywhere' }}>
      <Box component="span" sx={{ color: 'text.secondary' }}>
        {FIELD_LABELS[field] ?? field}:{' '}
      </Box>
      {from !== null && `${formatValue(field, from)} → `}
      {formatValue(field, to)}
    </Box>
  ));
  if (lines.length <= MAX_EXPANDED_CHANGE_COUNT) return <>{lines}</>;
  return (
    <details>
      <summary>Полів: {lines.length}</summary>
      {lines}
    </details>
  );
}
