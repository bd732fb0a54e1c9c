import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACING, useColors } from './theme';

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
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <Column isFlexible>
          <Modal
            visible
            dismissable={!hasInput}
            dismissableBackButton
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t`Закрити`}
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
                <Button variant="text" label={t`Скасувати`} onPress={onDismiss} />
                {action && <Button {...action} />}
              </Row>
            </Column>
          </Modal>
        </Column>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { alignSelf: 'center', width: '92%', maxWidth: 420, maxHeight: '94%', borderRadius: RADIUS },
  dialog: { flexShrink: 1 },
  content: { padding: SPACING.lg, paddingTop: SPACING.xl, gap: SPACING.md },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  actions: { justifyContent: 'flex-end', padding: SPACING.lg, paddingTop: SPACING.xs },
});
