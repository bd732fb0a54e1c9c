import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { conversationsTab } from '../features/conversations/routes';
import { guidesTab } from '../features/guides/routes';
import { homeTab } from '../features/home/routes';
import { lawyersTab } from '../features/lawyers/routes';
import { profileTab } from '../features/profile/routes';
import { ScreenFrame } from '../shell/ScreenFrame';
import { SPACING, TYPOGRAPHY, useColors } from '../ui';

const TAB_BAR_HEIGHT = 62;

export const Tabs = createBottomTabNavigator({
  screenLayout: ({ options, children }) => (
    <ScreenFrame placement="tab" title={options.title}>
      {children}
    </ScreenFrame>
  ),
  screens: {
    Home: homeTab,
    Guides: guidesTab,
    Conversations: conversationsTab,
    Lawyers: lawyersTab,
    Profile: profileTab,
  },
}).with(function TabNavigator({ Navigator }): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        // Five labels cannot grow within 320 points.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: TYPOGRAPHY.strong.fontFamily,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 18,
          // Extends the label through the item's padding. `maxWidth` replaces the web default of 100%.
          marginHorizontal: -SPACING.sm,
          maxWidth: '150%',
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: SPACING.xs, elevation: 0 },
      }}
    />
  );
});
