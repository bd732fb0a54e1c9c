import { t } from '@lingui/core/macro';
import type { StackScreens } from '../../navigation/screenConfig';
import { SosEventsScreen } from './SosEventsScreen';
import { SosScreen } from './SosScreen';
import { SosSetupScreen } from './SosSetupScreen';

export const sosScreens = {
  Sos: {
    screen: SosScreen,
    linking: 'sos',
    // A transition would use up part of the countdown, and an accidental swipe would cancel it.
    options: () => ({ title: t`Сигнал близьким`, animation: 'none', gestureEnabled: false }),
  },
  SosSetup: { screen: SosSetupScreen, linking: 'sos/setup', options: () => ({ title: t`Налаштування SOS` }) },
  SosEvents: { screen: SosEventsScreen, linking: 'sos/events', options: () => ({ title: t`Журнал SOS` }) },
} satisfies StackScreens;
