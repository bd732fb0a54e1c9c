import { t } from '@lingui/core/macro';
import { createTabOptions } from '../../navigation/createTabOptions';
import type { StackScreens, TabScreen } from '../../navigation/screenConfig';
import { GuideScreen } from './GuideScreen';
import { GuidesScreen } from './GuidesScreen';

export const guidesTab = {
  screen: GuidesScreen,
  linking: 'what-to-do',
  options: () => createTabOptions(t`Що робити`, 'format-list-checks'),
} satisfies TabScreen;

export const guideScreens = {
  // The tab's screen again, because the tabs exist only after sign-in.
  GuideList: { screen: GuidesScreen, linking: 'guides', options: () => ({ title: t`Що робити` }) },
  Guide: { screen: GuideScreen, linking: 'guides/:guideId', options: () => ({ title: t`Пам’ятка` }) },
} satisfies StackScreens;
