import { formatLongDate, formatWeekday, type CalendarDate } from '@legal-rights/content/dates';
import { calculateDeadline, type Deadline } from '@legal-rights/content/deadlines';
import { renderFines } from '@legal-rights/content/fines';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Banner, Column, FolderCard, Text } from '../../ui';
import { RuleText } from '../actions/RuleCard';
import { useToday } from '../actions/useToday';
import { SaveReminderButton } from '../reminders/SaveReminderButton';
import { formatDaysLeft } from './formatPeriod';

export function DeadlineResult({
  deadline,
  startDate,
}: {
  deadline: Deadline;
  startDate: CalendarDate;
}): ReactElement {
  const today = useToday();
  const { lastDate, weekendNote } = calculateDeadline(deadline, startDate);
  const notes = [weekendNote, deadline.caution?.text].filter(Boolean).join('\n\n');
  return (
    <FolderCard
      label={t`Останній день`}
      tone="caution"
      accessory={<Text variant="mono">{formatWeekday(lastDate)}</Text>}
    >
      <Column gap="xs" aria-live="polite">
        <Text variant="title">{formatLongDate(lastDate)}</Text>
        <Text
          variant="strong"
          color={lastDate <= today && !deadline.bindsOtherParty ? 'dangerText' : 'cautionText'}
        >
          {formatDaysLeft(lastDate, today)}
        </Text>
        <Text variant="secondary">{t`За київським часом`}</Text>
      </Column>
      <SaveReminderButton
        title={deadline.title}
        dueDate={lastDate}
        calculation={{ deadlineId: deadline.id, startDate }}
        variant="primary"
      />
      {notes !== '' && <Banner tone="caution" icon="information-outline" message={renderFines(notes)} />}
      {lastDate < today && <RuleText title={t`Що робити тепер`} rule={deadline.afterExpiry} />}
    </FolderCard>
  );
}
