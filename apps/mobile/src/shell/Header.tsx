import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HEADER_HEIGHT, MAX_PINNED_FONT_SCALE, Row, SPACING, Text } from '../ui';
import { BackButton } from './BackButton';

interface Props {
  title: string;
  isRoot: boolean;
  action: ReactNode;
}

export function Header({ title, isRoot, action }: Props): ReactElement {
  return (
    <Row gap="xs" style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <BackButton />}
      <Text
        role="heading"
        variant={isRoot ? 'title' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  rootHeader: { paddingLeft: SPACING.lg },
  title: { flex: 1 },
});
