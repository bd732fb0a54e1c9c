import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Button, Column, Icon, IconButton, Row, Text, type ButtonProps } from '../../ui';
import { useToday } from '../actions/useToday';
import { NotificationBanner } from './NotificationBanner';
import { ReminderStore, type Reminder } from './ReminderStore';

/** Renders nothing for a date in the past. */
export const SaveReminderButton = observer(function SaveReminderButton({
  variant = 'secondary',
  ...reminder
}: Reminder & Pick<ButtonProps, 'variant'>): ReactElement | null {
  const store = useStore(ReminderStore);
  if (reminder.dueDate < useToday()) return null;
  if (!store.hasReminder(reminder)) {
    return (
      <Button
        variant={variant}
        icon="bell-plus-outline"
        label={t`Нагадати мені`}
        onPress={() => store.addReminder(reminder)}
      />
    );
  }
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Icon name="bell-check-outline" />
        <Column isFlexible aria-live="polite">
          <Text variant="strong" color="primary">{t`Нагадування збережено`}</Text>
        </Column>
        <IconButton
          icon="delete-outline"
          label={t`Видалити нагадування`}
          onPress={() => store.removeReminder(reminder)}
        />
      </Row>
      <NotificationBanner />
    </Column>
  );
});
