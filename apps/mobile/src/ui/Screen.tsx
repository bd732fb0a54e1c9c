import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Divider } from './layout';
import { MaxFontScaleContext } from './Text';
import { MAX_PINNED_FONT_SCALE, SPACING, useColors } from './theme';

export type ScrollViewHandle = ComponentRef<typeof ScrollView>;

/** `contentContainerStyle` of a LegendList that fills a screen. Its web build ignores `paddingHorizontal`. */
export const LIST_CONTENT_STYLE = {
  paddingLeft: SPACING.lg,
  paddingRight: SPACING.lg,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.lg,
};

interface Props {
  /** Set to false when the child is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollViewHandle>;
  children: ReactNode;
}

/** The body of a screen. The navigator's `ScreenFrame` supplies the header and keyboard avoidance. */
export function Screen({ isScrollable = true, footer, scrollRef, children }: Props): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const contentInset = footer ? 0 : bottom;
  return (
    <Column isFlexible>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard scroll a screen that has no controls.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + contentInset }]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column isFlexible style={{ paddingBottom: contentInset }}>
          {children}
        </Column>
      )}
      {footer ? (
        <View style={{ backgroundColor: colors.surface, paddingBottom: bottom }}>
          <Divider />
          <Column gap="sm" style={styles.footer}>
            <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </Column>
        </View>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
