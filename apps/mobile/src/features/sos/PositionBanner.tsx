import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import type { LocationStatus, Position } from '../../device/location';
import { useServices } from '../../runtime/hooks';
import { Banner } from '../../ui';
import { formatPositionAge } from './formatSosMessage';

interface Props {
  position: Position | null;
  status: LocationStatus | null;
}

function getMissingPositionCause(status: LocationStatus | null): string {
  if (status === 'switched_off') return t`На телефоні вимкнено геолокацію.`;
  if (status === 'denied' || status === 'requestable') return t`Немає дозволу на геолокацію.`;
  return t`Телефон не зміг визначити місце.`;
}

/** Says what the message tells about the user's location. */
export function PositionBanner({ position, status }: Props): ReactElement {
  const [shownAt] = useState(useServices().getCurrentTime);
  if (!position) {
    const cause = getMissingPositionCause(status);
    return (
      <Banner
        tone="danger"
        icon="map-marker-off-outline"
        title={t`SMS без координат`}
        message={t`${cause} Допишіть, де ви.`}
      />
    );
  }
  const age = formatPositionAge(position, shownAt);
  return age ? (
    <Banner
      tone="caution"
      icon="map-marker-question-outline"
      message={t`Місце приблизне: його визначено ${age}.`}
    />
  ) : (
    <Banner icon="map-marker-check-outline" message={t`Ваше місце додано до повідомлення.`} />
  );
}
