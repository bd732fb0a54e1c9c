import { t } from '@lingui/core/macro';
import { createTabOptions } from '../../navigation/createTabOptions';
import type { StackScreens, TabScreen } from '../../navigation/screenConfig';
import { EmailScreen } from './EmailScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileTab = {
  screen: ProfileScreen,
  linking: 'profile',
  options: () => createTabOptions(t`Профіль`, 'account-outline'),
} satisfies TabScreen;

export const profileScreens = {
  Email: { screen: EmailScreen, linking: 'profile/email', options: () => ({ title: t`Електронна пошта` }) },
} satisfies StackScreens;
