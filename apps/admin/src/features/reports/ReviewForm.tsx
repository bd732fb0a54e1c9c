import {
  MAX_CORRECTION_LENGTH,
  reportReviewSchema,
  type ReportDetails,
} from '@legal-rights/contracts/admin/reports';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { FormDataConsumer, RadioButtonGroupInput, SaveButton, TextInput } from 'react-admin';
import { formatDateTime } from '../../i18n/formats.ts';
import { createChoices } from '../../ui/createChoices.ts';
import { FolderCard } from '../../ui/FolderCard.tsx';
import { SchemaForm } from '../../ui/SchemaForm.tsx';
import { REPORT_STATUS_LABELS } from './labels.ts';

const DECISIONS = createChoices({ resolved: 'Скарга слушна', dismissed: 'Відхилити скаргу' });

export function ReviewForm({
  report: { status, reviewerName, reviewedAt },
}: {
  report: ReportDetails;
}): ReactElement {
  return (
    <SchemaForm warnWhenUnsavedChanges schema={reportReviewSchema}>
      <FolderCard label="Рішення">
        {reviewedAt && (
          <Typography variant="body2" color="textSecondary">
            {REPORT_STATUS_LABELS[status]} {formatDateTime(reviewedAt)}, {reviewerName}
          </Typography>
        )}
        <RadioButtonGroupInput source="status" label="Висновок" row={false} choices={DECISIONS} />
        <FormDataConsumer<ReportDetails>>
          {({ formData }) =>
            formData.status === 'resolved' && (
              <TextInput
                multiline
                minRows={6}
                source="correction"
                label="Виправлення"
                helperText={`Користувач побачить його під відповіддю. Необов’язково, до ${MAX_CORRECTION_LENGTH} знаків.`}
              />
            )
          }
        </FormDataConsumer>
        <SaveButton label="Зберегти рішення" />
      </FolderCard>
    </SchemaForm>
  );
}
