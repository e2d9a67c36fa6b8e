import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToolbarButton } from '../../components/ToolbarButton';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/paletteContext';
import { useModeTabs } from './header/useModeTabs';

interface EditorToolbarProps {
  onExport: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The modes and Export at the bottom of a narrow window. */
export function EditorToolbar({ onExport, onLayout }: EditorToolbarProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const modeTabs = useModeTabs();
  const frameStyle = {
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
    paddingLeft: insets.left + SPACING.sm,
    paddingRight: insets.right + SPACING.sm,
    borderColor: palette.rowSeparator,
    backgroundColor: palette.surface,
  };
  return (
    <View onLayout={onLayout} style={[styles.toolbar, frameStyle]}>
      <View role="tablist" style={[styles.tabs, { flex: modeTabs.length }]}>
        {modeTabs.map((tab) => (
          <ToolbarButton key={tab.label} {...tab} role="tab" style={styles.button} />
        ))}
      </View>
      <ToolbarButton icon={Share} label="Export" onPress={onExport} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingTop: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row' },
  button: { flex: 1 },
});
