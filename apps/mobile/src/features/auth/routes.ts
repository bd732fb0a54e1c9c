import { t } from '@lingui/core/macro';
import type { StackScreens } from '../../navigation/screenConfig';
import { OnboardingScreen } from './OnboardingScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens = {
  Onboarding: { screen: OnboardingScreen, linking: 'welcome', options: () => ({ title: t`Мої права` }) },
  SignIn: { screen: SignInScreen, linking: 'sign-in', options: () => ({ title: t`Вхід` }) },
} satisfies StackScreens;
