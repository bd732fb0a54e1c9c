import { CATEGORY_CONTENT } from '@legal-rights/content/categories';
import type { Conversation } from '@legal-rights/contracts/conversations';
import { formatDate } from '../../i18n/formatDate';
import type { IconName } from '../../ui';
import { CATEGORY_ICONS } from '../categories/categoryIcons';

export function describeConversation({ title, kind, category, updatedAt }: Conversation): {
  title: string;
  icon: IconName;
  detail: string;
} {
  return {
    title,
    icon: kind === 'document' ? 'file-document-outline' : CATEGORY_ICONS[category],
    detail: `${formatDate(updatedAt)} · ${CATEGORY_CONTENT[category].title}`,
  };
}
