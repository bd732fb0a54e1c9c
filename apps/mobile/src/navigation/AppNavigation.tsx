import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { useServices } from '../runtime/hooks';
import type { AppTheme } from '../ui';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const { apiUrl } = useServices();
  const { dark, appColors } = useTheme<AppTheme>();
  const { primary, background, surface, text, divider, danger } = appColors;
  const linking = useMemo(() => ({ prefixes: ['moiprava://', apiUrl] }), [apiUrl]);
  return (
    <Navigation
      linking={linking}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { primary, background, card: surface, text, border: divider, notification: danger },
      }}
    />
  );
}
