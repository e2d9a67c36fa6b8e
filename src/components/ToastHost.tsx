import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastKind } from '../services/notifier';
import { ICON_SIZE, RADIUS, SHADOW, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { TONE_COLORS } from '../theme/tones';
import { AppText } from './AppText';
import { restoreVisibleToast } from './displayToast';

/** Keeps a toast below the header, whose buttons stay usable. */
const HEADER_CLEARANCE = 68;
/** Longer than the library's 4 s default, for slow readers. */
const TOAST_DURATION_MS = 6000;

const TOAST_ICONS: Record<ToastKind, LucideIcon> = { success: CircleCheck, info: Info, error: CircleAlert };

interface ToastCardProps {
  kind: ToastKind;
  toast: ToastConfigParams<unknown>;
}

function ToastCard({ kind, toast }: ToastCardProps): ReactElement | null {
  const palette = usePalette();
  const Icon = TOAST_ICONS[kind];
  // The library keeps a hidden toast mounted off screen, where a screen reader would still reach it.
  if (!toast.isVisible) {
    return null;
  }
  return (
    <View
      role="alert"
      style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.rowSeparator }]}
    >
      <Icon size={ICON_SIZE.bar} color={palette[TONE_COLORS[kind].foreground]} />
      <View style={styles.texts}>
        <AppText variant="label">{toast.text1}</AppText>
        {Boolean(toast.text2) && (
          <AppText variant="caption" color="secondaryLabel">
            {toast.text2}
          </AppText>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastCard kind="success" toast={toast} />,
  info: (toast) => <ToastCard kind="info" toast={toast} />,
  error: (toast) => <ToastCard kind="error" toast={toast} />,
};

/** Draws the Notifier's toasts. The most recently mounted host receives them. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => restoreVisibleToast, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      visibilityTime={TOAST_DURATION_MS}
      topOffset={insets.top + HEADER_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.toast,
    boxShadow: SHADOW.floating,
  },
  texts: { flexShrink: 1 },
});
