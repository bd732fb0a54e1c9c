import { DEADLINES } from '@legal-rights/content/deadlines';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Screen, Text } from '../../ui';
import { TopicList } from '../actions/TopicList';
import { UpcomingReminders } from '../reminders/UpcomingReminders';
import { DeadlineRow } from './DeadlineRow';

export function DeadlinesScreen(): ReactElement {
  return (
    <Screen>
      <UpcomingReminders />
      <Text color="secondaryText">{t`Оберіть, що треба встигнути, і дізнайтеся останній день. Працює без інтернету.`}</Text>
      <TopicList
        items={DEADLINES}
        renderItem={(deadline) => <DeadlineRow key={deadline.id} deadline={deadline} />}
      />
    </Screen>
  );
}
