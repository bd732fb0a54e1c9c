import type { AuditAction, AuditEntry } from '@legal-rights/contracts/admin/audit';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DataTable, Link, List, SelectInput } from 'react-admin';
import { formatDateTime } from '../../i18n/formats.ts';
import { createChoices } from '../../ui/createChoices.ts';
import { Stamp } from '../../ui/Stamp.tsx';
import { AuditChangeList } from './AuditChangeList.tsx';

const ACTION_LABELS: Record<AuditAction, string> = {
  lawyer_created: 'Додано юриста',
  lawyer_updated: 'Змінено профіль',
  lawyer_verified: 'Підтверджено свідоцтво',
  lawyer_verification_revoked: 'Скасовано перевірку',
  lawyer_hidden: 'Приховано профіль',
  lawyer_restored: 'Відновлено профіль',
  report_resolved: 'Вирішено скаргу',
  report_dismissed: 'Відхилено скаргу',
  operator_created: 'Надано доступ командою',
  operator_password_reset: 'Змінено пароль командою',
  operator_deactivated: 'Закрито доступ командою',
  operator_signed_in: 'Вхід',
};

const Column = DataTable.Col<AuditEntry>;
const FILTERS = [<SelectInput alwaysOn source="action" label="Дія" choices={createChoices(ACTION_LABELS)} />];

function renderOperator({ operatorName, operatorEmail }: AuditEntry): ReactElement {
  return (
    <>
      {operatorName}
      <Typography variant="body2" color="textSecondary">
        {operatorEmail}
      </Typography>
    </>
  );
}

function renderAction({ action, resource, resourceId, lawyerName }: AuditEntry): ReactElement {
  return (
    <>
      <div>{ACTION_LABELS[action]}</div>
      {resource !== 'operators' && (
        <Link to={`/${resource}/${resourceId}`}>{lawyerName ?? 'Відкрити скаргу'}</Link>
      )}
    </>
  );
}

export function AuditList(): ReactElement {
  return (
    // Without storeKey, the menu opens the whole log again after the history of one lawyer.
    <List
      actions={false}
      empty={false}
      filters={FILTERS}
      perPage={25}
      sort={{ field: 'createdAt', order: 'DESC' }}
      storeKey={false}
    >
      <DataTable bulkActionButtons={false} rowClick={false}>
        <Column
          source="createdAt"
          label="Час"
          render={({ createdAt }) => <Stamp>{formatDateTime(createdAt)}</Stamp>}
        />
        <Column label="Оператор" render={renderOperator} />
        <Column label="Дія" render={renderAction} />
        <Column
          label="Зміни"
          sx={{ width: '38%' }}
          render={({ changes }) => <AuditChangeList changes={changes} />}
        />
      </DataTable>
    </List>
  );
}
