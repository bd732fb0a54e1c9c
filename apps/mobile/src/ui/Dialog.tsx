import { t } from '@lingui/core/macro';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './layout';
import { MaxFontScaleContext, Text } from './Text';
import { HEADER_HEIGHT, MAX_PINNED_FONT_SCALE, RADIUS, SPACING, useColors } from './theme';

interface DialogHost {
  /** A hidden dialog stays mounted, so its owner keeps the typed text. */
  isVisible: boolean;
  /** Renders the header's button, which stays usable above the backdrop. */
  renderHeaderAction?: (dismissDialog: () => void) => ReactNode;
}

export const DialogHostContext = createContext<DialogHost>({ isVisible: true });

interface Props {
  title: string;
  message?: string;
  errorMessage?: string;
  /** The confirming button. A cancel button is always shown. */
  action?: ButtonProps;
  /** Ignores taps outside the dialog, which would discard typed text. */
  hasInput?: boolean;
  onDismiss: () => void;
  children?: ReactNode;
}

/** Open while mounted. `children` render in a portal, outside the navigation context. */
export function Dialog({
  title,
  message,
  errorMessage,
  action,
  hasInput,
  onDismiss,
  children,
}: Props): ReactElement | null {
  const colors = useColors();
  const { top, right } = useSafeAreaInsets();
  const { isVisible, renderHeaderAction } = use(DialogHostContext);
  if (!isVisible) return null;
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        {/* VoiceOver ignores the siblings of a modal view, which the header action would become. */}
        <Column isFlexible collapsable={false}>
          <Modal
            visible
            dismissable={!hasInput}
            dismissableBackButton
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t`Закрити`}
            style={{ marginTop: top + HEADER_HEIGHT }}
            contentContainerStyle={[styles.modal, { backgroundColor: colors.surface }]}
          >
            <Column role="dialog" aria-label={title} style={styles.dialog}>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                {message !== undefined && <Text>{message}</Text>}
                {children}
              </ScrollView>
              {errorMessage !== undefined && (
                <Column style={styles.error}>
                  <Banner tone="danger" message={errorMessage} />
                </Column>
              )}
              <Row gap="sm" isWrapping style={styles.actions}>
                <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
                  <Button variant="text" label={t`Скасувати`} onPress={onDismiss} />
                  {action && <Button {...action} />}
                </MaxFontScaleContext>
              </Row>
            </Column>
          </Modal>
        </Column>
      </KeyboardAvoidingView>
      <Row style={[styles.headerAction, { top, right }]}>{renderHeaderAction?.(onDismiss)}</Row>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { alignSelf: 'center', width: '92%', maxWidth: 420, maxHeight: '94%', borderRadius: RADIUS },
  headerAction: { position: 'absolute', minHeight: HEADER_HEIGHT, marginRight: SPACING.lg },
  dialog: { flexShrink: 1 },
  content: { padding: SPACING.lg, paddingTop: SPACING.xl, gap: SPACING.md },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  actions: { justifyContent: 'flex-end', padding: SPACING.lg, paddingTop: SPACING.xs },
});
