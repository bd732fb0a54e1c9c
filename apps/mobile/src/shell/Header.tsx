import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SosButton } from '../features/sos/SosButton';
import { Row, SPACING, Text } from '../ui';
import { BackButton } from './BackButton';

const MAX_TITLE_SCALE = 1.4;

export function Header({ title, isRoot }: { title: string; isRoot: boolean }): ReactElement {
  return (
    <Row gap="xs" style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <BackButton />}
      <Text
        role="heading"
        variant={isRoot ? 'title' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <SosButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingLeft: SPACING.xs, paddingRight: SPACING.lg, paddingVertical: SPACING.xs },
  rootHeader: { paddingLeft: SPACING.lg },
  title: { flex: 1 },
});
