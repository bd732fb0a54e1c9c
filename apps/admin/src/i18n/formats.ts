import { KYIV_TIME_ZONE } from '@legal-rights/contracts/quota';

export function formatDate(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString('uk', { timeZone: KYIV_TIME_ZONE });
}

export function formatDateTime(isoDate: string): string {
  const time = new Date(isoDate).toLocaleTimeString('uk', { timeZone: KYIV_TIME_ZONE, timeStyle: 'short' });
  return `${formatDate(isoDate)} ${time}`;
}

export function formatCount(count: number): string {
  return count.toLocaleString('uk');
}

export function formatShare(count: number, totalCount: number): string {
  return totalCount === 0
    ? '—'
    : (count / totalCount).toLocaleString('uk', { style: 'percent', maximumFractionDigits: 1 });
}

export function formatDuration(durationMs: number | null): string {
  return durationMs === null
    ? '—'
    : `${(durationMs / 1000).toLocaleString('uk', { maximumSignificantDigits: 2 })}\u00a0с`;
}
