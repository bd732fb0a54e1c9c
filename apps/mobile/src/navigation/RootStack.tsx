import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { aboutScreens } from '../features/about/routes';
import { actionScreens } from '../features/actions/routes';
import { authScreens } from '../features/auth/routes';
import { categoryScreens } from '../features/categories/routes';
import { chatScreens } from '../features/chat/routes';
import { documentScreens } from '../features/documents/routes';
import { guideScreens } from '../features/guides/routes';
import { hotlineScreens } from '../features/hotlines/routes';
import { lawyerScreens } from '../features/lawyers/routes';
import { paywallScreens } from '../features/paywall/routes';
import { profileScreens } from '../features/profile/routes';
import { provisionScreens } from '../features/provisions/routes';
import { sosScreens } from '../features/sos/routes';
import { useIsSignedIn, useIsSignedOut } from '../runtime/hooks';
import { ScreenFrame } from '../shell/ScreenFrame';
import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  // A link to a screen that needs an account opens it after sign-in.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  screenOptions: { headerShown: false },
  screenLayout: ({ route, options, children }) =>
    route.name === 'Tabs' ? (
      children
    ) : (
      <ScreenFrame placement={route.name === 'Onboarding' ? 'root' : 'pushed'} title={options.title}>
        {children}
      </ScreenFrame>
    ),
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs,
        ...categoryScreens,
        ...chatScreens,
        ...documentScreens,
        ...paywallScreens,
        ...profileScreens,
      },
    },
    SignedOut: {
      if: useIsSignedOut,
      screens: {
        ...authScreens,
      },
    },
    Public: {
      screens: {
        ...aboutScreens,
        ...actionScreens,
        ...guideScreens,
        ...hotlineScreens,
        ...lawyerScreens,
        ...provisionScreens,
        ...sosScreens,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
