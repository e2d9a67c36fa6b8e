import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { useIsShortWindow } from '../theme/useIsShortWindow';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { useKeyboardHeight } from './keyboardHeightContext';

const REGULAR_SPACING = { gap: SPACING.md, padding: 20 };
/** Fits a title, a field and the buttons above the keyboard of a phone in landscape. */
const COMPACT_SPACING = { gap: SPACING.xs, padding: 12 };

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Form fields, shown between the message and the buttons. */
  children?: ReactNode;
}

/** A centred confirmation or small form whose buttons stay in view. It goes inside a ModalLayer. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const palette = usePalette();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const { gap, padding } = useIsShortWindow() && isKeyboardVisible ? COMPACT_SPACING : REGULAR_SPACING;
  return (
    <View style={[styles.dialog, { backgroundColor: palette.screenBackground }]}>
      <ScrollView
        contentContainerStyle={{ gap, padding, paddingBottom: SPACING.xs }}
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
      >
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && <AppText color="secondaryLabel">{message}</AppText>}
        </View>
        {children}
      </ScrollView>
      <View style={[styles.buttons, { padding, paddingTop: gap }]}>
        <ActionButton label={cancelLabel} variant="neutral" onPress={onCancel} style={styles.button} />
        <ActionButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          isBusy={isBusy}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '92%',
    maxWidth: 400,
    maxHeight: '94%',
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
  texts: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', minHeight: 48 },
});
