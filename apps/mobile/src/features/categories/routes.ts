import { t } from '@lingui/core/macro';
import type { StackScreens } from '../../navigation/screenConfig';
import { parseCategory } from './categoryParams';
import { CategoryScreen } from './CategoryScreen';

export const categoryScreens = {
  Category: {
    screen: CategoryScreen,
    linking: { path: 'categories/:category', parse: { category: parseCategory } },
    options: () => ({ title: t`Тема` }),
  },
} satisfies StackScreens;
