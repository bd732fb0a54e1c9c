import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { EmptyState, Screen, Section, Sheet, Text } from '../../ui';
import { useToday } from '../actions/useToday';
import { NotificationBanner } from './NotificationBanner';
import { ReminderRow } from './ReminderRow';
import { getReminderKey, ReminderStore, type Reminder } from './ReminderStore';

function ReminderSection({
  title,
  reminders,
}: {
  title: string;
  reminders: Reminder[];
}): ReactElement | null {
  if (reminders.length === 0) return null;
  return (
    <Section title={title}>
      <Sheet>
        {reminders.map((reminder) => (
          <ReminderRow key={getReminderKey(reminder)} reminder={reminder} />
        ))}
      </Sheet>
    </Section>
  );
}

export const RemindersScreen = observer(function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const reminders = useStore(ReminderStore).reminders.get();
  if (reminders.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="bell-outline"
          title={t`Нагадувань немає`}
          message={t`Порахуйте строк і збережіть його, щоб не пропустити останній день.`}
          action={{ label: t`Порахувати строк`, onPress: () => navigation.navigate('Deadlines') }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <NotificationBanner />
      <ReminderSection title={t`Попереду`} reminders={reminders.filter(({ dueDate }) => dueDate >= today)} />
      <ReminderSection
        title={t`Минули`}
        reminders={reminders.filter(({ dueDate }) => dueDate < today).reverse()}
      />
      <Text variant="secondary">{t`Нагадуємо зранку за київським часом: за 30, 7 і 3 дні, напередодні та в останній день. У сповіщенні немає нічого про вашу справу, а самі нагадування зберігаються лише на цьому телефоні.`}</Text>
    </Screen>
  );
});
