import { formatLongDate, formatWeekday } from '@legal-rights/content/dates';
import type { DocumentAnalysis } from '@legal-rights/contracts/documents';
import { t } from '@lingui/core/macro';
import { Fragment, type ReactElement } from 'react';
import { Column, Divider, FolderCard, Text } from '../../ui';
import { SaveReminderButton } from '../reminders/SaveReminderButton';

export function DeadlinesCard({
  analysis: { title, deadlines },
}: {
  analysis: DocumentAnalysis;
}): ReactElement {
  return (
    <FolderCard label={t`Строки`} tone="caution">
      {deadlines.length === 0 && <Text>{t`Строків не знайдено. Перевірте дати в самому документі.`}</Text>}
      {deadlines.map(({ date, description }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Column gap="sm">
            {date !== undefined && (
              <Text variant="mono" color="cautionText">
                {`${formatLongDate(date)}, ${formatWeekday(date)}`}
              </Text>
            )}
            <Text selectable>{description}</Text>
            {date !== undefined && date !== deadlines[index + 1]?.date && (
              <SaveReminderButton title={title} dueDate={date} />
            )}
          </Column>
        </Fragment>
      ))}
    </FolderCard>
  );
}
