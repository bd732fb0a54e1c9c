import { t } from '@lingui/core/macro';
import type { StackScreens } from '../../navigation/screenConfig';
import { HotlinesScreen } from './HotlinesScreen';

export const hotlineScreens = {
  Hotlines: { screen: HotlinesScreen, linking: 'hotlines', options: () => ({ title: t`Гарячі лінії` }) },
} satisfies StackScreens;
