import type { ActStatus } from '@legal-rights/contracts/legislationReport';
import {
  Link,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import type { ReactElement } from 'react';
import { formatDate, formatDateTime } from '../../i18n/formats.ts';
import { Stamp } from '../../ui/Stamp.tsx';

function renderStatus({ lastError, isRepealed, editionDate, confirmedAt }: ActStatus): ReactElement {
  if (lastError) return <Stamp tone="error">Збій оновлення</Stamp>;
  if (isRepealed) return <Stamp tone="warning">Нечинний</Stamp>;
  if (!editionDate) return <Stamp tone="warning">Не завантажено</Stamp>;
  return confirmedAt ? <Stamp tone="primary">Звірено з Радою</Stamp> : <Stamp>Із файлу, не звірено</Stamp>;
}

export function ActTable({ acts }: { acts: ActStatus[] }): ReactElement {
  return (
    <TableContainer>
      <Table size="small">
        <TableHead>
          <TableRow>
            <TableCell>Акт</TableCell>
            <TableCell>Редакція</TableCell>
            <TableCell>Остання перевірка</TableCell>
            <TableCell>Стан</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {acts.map((act) => (
            <TableRow key={act.actId}>
              <TableCell>
                <Link href={act.url} target="_blank" underline="hover" sx={{ display: 'block' }}>
                  {act.title}
                </Link>
                <Stamp>{act.actId}</Stamp>
                {act.lastError && (
                  <Typography variant="body2" color="error" lang="en">
                    {act.lastError}
                  </Typography>
                )}
              </TableCell>
              <TableCell>
                <Stamp>{act.editionDate ? formatDate(act.editionDate) : '—'}</Stamp>
              </TableCell>
              <TableCell>
                <Stamp>{act.checkedAt ? formatDateTime(act.checkedAt) : '—'}</Stamp>
              </TableCell>
              <TableCell>{renderStatus(act)}</TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
