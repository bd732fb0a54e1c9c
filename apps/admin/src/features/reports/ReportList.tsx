import type { ReportSummary } from '@legal-rights/contracts/admin/reports';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, Link, List, SelectInput } from 'react-admin';
import { formatDateTime } from '../../i18n/formats.ts';
import { createChoices } from '../../ui/createChoices.ts';
import { Stamp } from '../../ui/Stamp.tsx';
import { REASON_LABELS, REPORT_STATUS_LABELS, REPORT_STATUS_TONES } from './labels.ts';

const Column = DataTable.Col<ReportSummary>;

const FILTERS = [
  <SelectInput alwaysOn source="status" label="Стан" choices={createChoices(REPORT_STATUS_LABELS)} />,
  <SelectInput alwaysOn source="reason" label="Причина" choices={createChoices(REASON_LABELS)} />,
];

function renderQuestion({ id, question, comment }: ReportSummary): ReactElement {
  return (
    <>
      <Link noWrap to={`/reports/${id}`} underline="hover" sx={{ display: 'block', fontWeight: 600 }}>
        {question || 'Без запитання'}
      </Link>
      <Typography noWrap variant="body2" color="textSecondary">
        {comment}
      </Typography>
    </>
  );
}

export function ReportList(): ReactElement {
  return (
    <List
      actions={false}
      empty={false}
      filters={FILTERS}
      filterDefaultValues={{ status: 'open' }}
      perPage={25}
      sort={{ field: 'createdAt', order: 'ASC' }}
    >
      <DataTable bulkActionButtons={false} rowClick={false}>
        <Column
          source="createdAt"
          label="Надійшла"
          render={({ createdAt }) => <Stamp>{formatDateTime(createdAt)}</Stamp>}
        />
        <Column label="Запитання й коментар" sx={{ width: '42%', maxWidth: 0 }} render={renderQuestion} />
        <Column
          label="Тип"
          render={({ isDocumentAnalysis }) => (isDocumentAnalysis ? 'Документ' : 'Відповідь')}
        />
        <Column label="Причина" render={({ reason }) => REASON_LABELS[reason]} />
        <Column
          label="Стан"
          render={({ status }) => (
            <Stamp tone={REPORT_STATUS_TONES[status]}>{REPORT_STATUS_LABELS[status]}</Stamp>
          )}
        />
      </DataTable>
    </List>
  );
}
