import type { ReportDetails, ReportSummary } from '@legal-rights/contracts/admin/reports';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useRecordContext } from 'react-admin';
import { formatDateTime } from '../../i18n/formats.ts';
import { FolderCard } from '../../ui/FolderCard.tsx';
import { CardStack, SidebarLayout } from '../../ui/layouts.tsx';
import { RecordEditor } from '../../ui/RecordEditor.tsx';
import { Stamp } from '../../ui/Stamp.tsx';
import { CitedProvision } from './CitedProvision.tsx';
import { REASON_LABELS } from './labels.ts';
import { ReviewForm } from './ReviewForm.tsx';

function ReportContent(): ReactElement | null {
  // react-admin provides the cached row of the list until the details arrive.
  const report = useRecordContext<ReportSummary | ReportDetails>();
  if (!report || !('answer' in report)) return null;
  return (
    <SidebarLayout sidebar={<ReviewForm report={report} />}>
      <CardStack>
        <FolderCard label={REASON_LABELS[report.reason]} tone="warning">
          <Typography>{report.comment ?? 'Без коментаря'}</Typography>
          <Stamp>{formatDateTime(report.createdAt)}</Stamp>
        </FolderCard>
        {report.question && (
          <FolderCard label="Запитання">
            <Typography>{report.question}</Typography>
          </FolderCard>
        )}
        <FolderCard label={report.isDocumentAnalysis ? 'Аналіз документа' : 'Відповідь ШІ'}>
          <Typography>{report.answer}</Typography>
        </FolderCard>
        {report.citations.length > 0 && (
          <FolderCard label="Процитовані норми">
            {report.citations.map((citation, index) => (
              <CitedProvision key={index} citation={citation} />
            ))}
          </FolderCard>
        )}
      </CardStack>
    </SidebarLayout>
  );
}

export function ReportPage(): ReactElement {
  return (
    <RecordEditor title="Розгляд скарги">
      <ReportContent />
    </RecordEditor>
  );
}
