import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useServices } from '../../runtime/hooks';
import { Banner } from '../../ui';
import type { LocationStatusState } from './useLocationStatus';

export function LocationStatusBanner({
  status,
  refreshStatus,
  requestPermission,
}: LocationStatusState): ReactElement | null {
  const settingsAction = { label: t`Відкрити налаштування`, onPress: useServices().openSettings };
  switch (status) {
    case undefined:
      return null;
    case 'granted':
      return (
        <Banner
          icon="map-marker-check-outline"
          title={t`Геолокацію дозволено`}
          message={t`Місце визначаємо лише для SOS і його перевірки.`}
        />
      );
    case 'requestable':
      return (
        <Banner
          tone="caution"
          icon="map-marker-question-outline"
          title={t`Дозвольте геолокацію заздалегідь`}
          message={t`Під час SOS ми нічого не питаємо. Без дозволу SMS буде без координат.`}
          action={{ label: t`Дозволити геолокацію`, onPress: requestPermission }}
        />
      );
    case 'imprecise':
      return (
        <Banner
          tone="caution"
          icon="map-marker-question-outline"
          title={t`Дозволено лише приблизне місце`}
          message={t`Похибка може сягати кілометрів. Увімкніть для застосунку точну геолокацію.`}
          action={settingsAction}
        />
      );
    case 'denied':
      return (
        <Banner
          tone="caution"
          icon="map-marker-off-outline"
          title={t`Доступ до геолокації заборонено`}
          message={t`SMS буде без координат. Дозвольте застосунку геолокацію в налаштуваннях.`}
          action={settingsAction}
        />
      );
    case 'switched_off':
      return (
        <Banner
          tone="caution"
          icon="crosshairs-off"
          title={t`На телефоні вимкнено геолокацію`}
          message={t`Увімкніть її в налаштуваннях телефона, інакше SOS не визначить, де ви.`}
          action={{ label: t`Перевірити ще раз`, onPress: refreshStatus }}
        />
      );
  }
}
