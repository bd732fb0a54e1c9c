import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING, useColors } from './theme';

export function Quote({ text }: { text: string }): ReactElement {
  return (
    <View style={[styles.quote, { borderLeftColor: useColors().divider }]}>
      <Text color="secondaryText" selectable>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 3, paddingLeft: SPACING.md } });
