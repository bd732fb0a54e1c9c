import type { Guide } from '@legal-rights/content/guides';
import type { IconName } from '../../ui';
import { CATEGORY_ICONS } from '../categories/categoryIcons';

const URGENT_GUIDE_ICONS: Partial<Record<string, IconName>> = {
  'taken-to-tcc': 'van-passenger',
  detention: 'handcuffs',
  'summons-in-person': 'file-document-outline',
  'traffic-stop': 'car-emergency',
  'home-search': 'home-search-outline',
  'domestic-violence': 'home-alert-outline',
  'road-accident': 'hazard-lights',
  'alcohol-test': 'test-tube',
  'car-search': 'car-search-outline',
  'phone-search': 'cellphone-lock',
  'personal-search': 'bag-personal-outline',
  interrogation: 'account-question-outline',
  'relative-detained': 'account-lock-outline',
  'official-violence': 'shield-alert-outline',
  assault: 'account-injury-outline',
};

export function getGuideIcon({ id, category }: Guide): IconName {
  return URGENT_GUIDE_ICONS[id] ?? CATEGORY_ICONS[category];
}
