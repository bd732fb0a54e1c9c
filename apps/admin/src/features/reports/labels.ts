import type { ReportStatus } from '@legal-rights/contracts/admin/reports';
import type { ReportReason } from '@legal-rights/contracts/messages';
import type { Tone } from '../../ui/Stamp.tsx';

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  open: 'Нова',
  resolved: 'Вирішено',
  dismissed: 'Відхилено',
};

export const REPORT_STATUS_TONES: Partial<Record<ReportStatus, Tone>> = {
  open: 'warning',
  resolved: 'primary',
};

export const REASON_LABELS: Record<ReportReason, string> = {
  incorrect: 'У відповіді помилка',
  outdated: 'Закон уже змінився',
  irrelevant: 'Відповідь не про те',
  harmful: 'Шкідлива чи образлива',
  other: 'Інше',
};
