import { t } from '@lingui/core/macro';
import type { StackScreens } from '../../navigation/screenConfig';
import { PaywallScreen } from './PaywallScreen';

export const paywallScreens = {
  Paywall: { screen: PaywallScreen, linking: 'pro', options: () => ({ title: t`Підписка PRO` }) },
} satisfies StackScreens;
