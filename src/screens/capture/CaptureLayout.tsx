import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/paletteContext';
import { useIsLandscape } from '../../theme/useIsLandscape';

interface CaptureLayoutProps {
  title: string;
  onClose: () => void;
  headerAction?: ReactNode;
  /** Shown at the bottom, or on the right edge in landscape. */
  controls?: ReactNode;
  children?: ReactNode;
}

export function CaptureLayout({
  title,
  onClose,
  headerAction,
  controls,
  children,
}: CaptureLayoutProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const safePadding = { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom };
  return (
    <View style={[styles.fill, { backgroundColor: palette.screenBackground }]}>
      <ScreenHeader
        title={title}
        leading={<IconButton icon={X} label="Close" variant="neutral" onPress={onClose} />}
        trailing={headerAction}
      />
      <View style={[styles.fill, isLandscape && styles.row, safePadding]}>
        <View style={styles.fill}>{children}</View>
        {controls && (
          <ScrollView
            alwaysBounceVertical={false}
            style={[styles.controlsArea, isLandscape && styles.sideArea]}
            contentContainerStyle={styles.controls}
          >
            {controls}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  controlsArea: { flexGrow: 0 },
  sideArea: { width: 208 },
  controls: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
});
