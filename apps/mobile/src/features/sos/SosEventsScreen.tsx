import { plural, t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatDate } from '../../i18n/formatDate';
import { useOpenUrl, useStore } from '../../runtime/hooks';
import { Button, Dialog, EmptyState, Icon, Screen, Sheet, SheetRow } from '../../ui';
import { describeResult } from './describeResult';
import { formatPosition, getMapUrl } from './formatSosMessage';
import { SosEventStore, type SosEvent } from './SosEventStore';

const timeFormat = new Intl.DateTimeFormat('uk', { hour: '2-digit', minute: '2-digit' });

function EventRow({
  event: { createdAt, position, contactCount, result },
}: {
  event: SosEvent;
}): ReactElement {
  const openUrl = useOpenUrl();
  const { title, icon } = describeResult(result);
  const time = new Date(createdAt);
  const recipients = plural(contactCount, { one: '# контакт', few: '# контакти', other: '# контактів' });
  return (
    <SheetRow
      icon={icon}
      title={title}
      description={position ? formatPosition(position, time) : t`Без координат`}
      detail={`${formatDate(createdAt)} ${timeFormat.format(time)}\n${recipients}`}
      trailing={position && <Icon name="map-outline" />}
      onPress={position ? () => openUrl(getMapUrl(position)) : undefined}
    />
  );
}

export const SosEventsScreen = observer(function SosEventsScreen(): ReactElement {
  const store = useStore(SosEventStore);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function clearEvents(): void {
    setIsDialogOpen(false);
    store.clearEvents();
  }

  if (store.events.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="history"
          title={t`Сигналів ще не було`}
          message={t`Коли ви натиснете SOS, тут збережуться час і місце. Лише на цьому телефоні.`}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Sheet>
        {store.events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </Sheet>
      <Button
        variant="text"
        icon="trash-can-outline"
        label={t`Очистити журнал`}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={t`Очистити журнал?`}
          message={t`Час і місце сигналу можуть знадобитися адвокатові. Відновити їх буде неможливо.`}
          action={{ variant: 'danger', label: t`Очистити`, onPress: clearEvents }}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
});
