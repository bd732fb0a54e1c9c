import { formatNumericDate } from '@legal-rights/content/dates';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Button, Dialog, SheetRow } from '../../ui';
import { PrefillStore } from '../actions/PrefillStore';
import { useToday } from '../actions/useToday';
import { formatDaysLeft } from '../deadlines/formatPeriod';
import { ReminderStore, type Reminder } from './ReminderStore';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { title, dueDate, calculation } = reminder;
  const navigation = useNavigation();
  const store = useStore(ReminderStore);
  const prefills = useStore(PrefillStore);
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <SheetRow
        icon={dueDate < today ? 'calendar-remove-outline' : 'bell-outline'}
        title={title}
        description={formatDaysLeft(dueDate, today)}
        detail={formatNumericDate(dueDate)}
        isDanger={dueDate === today}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <Dialog title={title} onDismiss={() => setIsMenuOpen(false)}>
          {calculation && (
            <Button
              label={t`Відкрити розрахунок`}
              onPress={() => {
                setIsMenuOpen(false);
                navigation.navigate('Deadline', {
                  deadlineId: calculation.deadlineId,
                  prefillId: prefills.addPrefill({ startDate: calculation.startDate }),
                });
              }}
            />
          )}
          <Button
            variant="secondary"
            label={t`Видалити нагадування`}
            onPress={() => store.removeReminder(reminder)}
          />
        </Dialog>
      )}
    </>
  );
}
