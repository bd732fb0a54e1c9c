import type { ListQuery } from '@legal-rights/contracts/admin/lists';

interface ListWindow {
  direction: 'asc' | 'desc';
  offset: number;
  limit: number;
}

export function getListWindow({ page, perPage, order }: ListQuery): ListWindow {
  return { direction: order === 'ASC' ? 'asc' : 'desc', offset: (page - 1) * perPage, limit: perPage };
}
