import type { Category } from '@legal-rights/contracts/category';
import type { IconName } from '../../ui';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  tcc: 'shield-account-outline',
  traffic: 'car-outline',
  family_social: 'account-heart-outline',
  general: 'scale-balance',
};
