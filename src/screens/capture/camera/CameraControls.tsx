import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableOpacity } from '../../../components/PressableOpacity';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { FIXED_WHITE } from '../../../theme/palette';
import { useIsLandscape } from '../../../theme/useIsLandscape';

interface CameraAction {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

interface CameraControlsProps {
  leadingAction: CameraAction;
  trailingAction: CameraAction;
  isShutterDisabled: boolean;
  onShutter: () => void;
}

export function CameraControls({
  leadingAction,
  trailingAction,
  isShutterDisabled,
  onShutter,
}: CameraControlsProps): ReactElement {
  const isLandscape = useIsLandscape();
  const actionStyle = !isLandscape && styles.rowAction;
  return (
    <View style={isLandscape ? styles.column : styles.row}>
      <ToolbarButton {...leadingAction} inactiveColor="primaryLabel" style={actionStyle} />
      <PressableOpacity
        aria-label="Take photo"
        disabled={isShutterDisabled}
        onPress={() => onShutter()}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </PressableOpacity>
      <ToolbarButton {...trailingAction} inactiveColor="primaryLabel" style={actionStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
  column: { alignItems: 'center', gap: SPACING.xl },
  rowAction: { flex: 1 },
  shutterRing: {
    width: 78,
    height: 78,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: FIXED_WHITE,
    borderRadius: RADIUS.pill,
  },
  shutter: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: FIXED_WHITE },
});
