import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

interface ScreenConfig<Options> {
  /** Its `StaticScreenProps` declare the route's params. Params can appear in a URL: pass ids, not user text. */
  screen: (props: never) => unknown;
  linking: string | { path: string; parse?: Record<string, (value: string) => unknown> };
  /** A function, so that titles are translated after the catalog has loaded. */
  options: () => Options;
}

export type StackScreens = Record<string, ScreenConfig<NativeStackNavigationOptions>>;

export type TabScreen = ScreenConfig<BottomTabNavigationOptions>;
