import { t } from '@lingui/core/macro';
import type { Position } from '../../device/location';

const MINUTE_MS = 60_000;
/** About a metre. */
const COORDINATE_DECIMAL_COUNT = 5;

function formatCoordinates({ lat, lon }: Position, separator: string): string {
  // Unlike Intl, toFixed writes a decimal point in every locale.
  return [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(separator);
}

export function getMapUrl(position: Position): string {
  return `https://maps.google.com/?q=${formatCoordinates(position, ',')}`;
}

/** Returns undefined for a position that is less than a minute old at `time`. */
export function formatPositionAge({ timestampMs }: Position, time: Date): string | undefined {
  const minuteCount = Math.floor((time.getTime() - timestampMs) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (dayCount >= 2) return t`${dayCount} дн. тому`;
  if (hourCount >= 2) return t`${hourCount} год тому`;
  return minuteCount >= 1 ? t`${minuteCount} хв тому` : undefined;
}

export function formatPosition(position: Position, time: Date): string {
  const accuracyM = position.accuracyM && Math.ceil(position.accuracyM);
  const coordinates = formatCoordinates(position, ', ');
  const point = accuracyM ? t`${coordinates} (±${accuracyM} м)` : coordinates;
  const age = formatPositionAge(position, time);
  return age ? t`Приблизно, ${age}: ${point}` : t`Я тут: ${point}`;
}

export function formatSosMessage(template: string, position: Position | null, time: Date): string {
  const locationLines = position
    ? [formatPosition(position, time), getMapUrl(position)]
    : [t`Моє місце визначити не вдалося.`];
  return [template, ...locationLines].join('\n');
}

/** The mark comes first, where a notification preview shows it. */
export function markAsTest(message: string): string {
  return [t`ТЕСТ. Зі мною все гаразд. Так виглядатиме мій сигнал:`, message].join('\n');
}
