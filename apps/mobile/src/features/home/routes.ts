import { t } from '@lingui/core/macro';
import { createTabOptions } from '../../navigation/createTabOptions';
import type { TabScreen } from '../../navigation/screenConfig';
import { HomeScreen } from './HomeScreen';

export const homeTab = {
  screen: HomeScreen,
  linking: { path: '' },
  options: () => ({ ...createTabOptions(t`Головна`, 'home-outline'), title: t`Мої права` }),
} satisfies TabScreen;
