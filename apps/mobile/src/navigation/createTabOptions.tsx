import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, RADIUS, useColors, type IconName } from '../ui';

function TabIcon({ name, isFocused }: { name: IconName; isFocused: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.indicator, isFocused && { backgroundColor: colors.primaryContainer }]}>
      <Icon name={name} color={isFocused ? 'primary' : 'secondaryText'} size={22} />
    </View>
  );
}

export function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarLabel: title,
    tabBarIcon: ({ focused }) => <TabIcon name={icon} isFocused={focused} />,
  };
}

const styles = StyleSheet.create({
  indicator: { width: 52, height: 28, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
