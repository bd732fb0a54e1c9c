import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { FolderCard, Sheet, SheetRow } from '../../ui';
import { useToday } from '../actions/useToday';
import { ReminderRow } from './ReminderRow';
import { getReminderKey, ReminderStore } from './ReminderStore';

const MAX_ROW_COUNT = 3;

/** The nearest reminders. Later and expired ones stay behind a link until the user deletes them. */
export const UpcomingReminders = observer(function UpcomingReminders(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const reminders = useStore(ReminderStore).reminders.get();
  const totalCount = reminders.length;
  if (totalCount === 0) return null;
  const nearestReminders = reminders.filter(({ dueDate }) => dueDate >= today).slice(0, MAX_ROW_COUNT);
  return (
    <FolderCard label={t`Ваші строки`} tone="caution" isPadded={false}>
      <Sheet>
        {nearestReminders.map((reminder) => (
          <ReminderRow key={getReminderKey(reminder)} reminder={reminder} />
        ))}
        {totalCount > nearestReminders.length && (
          <SheetRow
            icon="format-list-bulleted"
            title={t`Усі нагадування (${totalCount})`}
            onPress={() => navigation.navigate('Reminders')}
          />
        )}
      </Sheet>
    </FolderCard>
  );
});
