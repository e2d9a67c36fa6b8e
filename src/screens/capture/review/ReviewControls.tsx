import Crop from 'lucide-react-native/icons/crop';
import FilePlus from 'lucide-react-native/icons/file-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '../../../components/ActionButton';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { useStores } from '../../../hooks/useDependencies';
import { SPACING } from '../../../theme/metrics';
import { useIsLandscape } from '../../../theme/useIsLandscape';

interface ReviewControlsProps {
  isCropping: boolean;
  onCroppingChange: (isCropping: boolean) => void;
  onUse: () => void;
}

export function ReviewControls({ isCropping, onCroppingChange, onUse }: ReviewControlsProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { pages, selectedIndex, progress, rotatePage, adjustPage, showCamera, retakePage } = useStore(
    useStores().captureStore,
  );
  const { isIlluminationNormalized } = pages[selectedIndex].adjustments;
  const isSaving = progress !== null;
  const toolProps = {
    inactiveColor: 'primaryLabel',
    isDisabled: isSaving,
    style: isLandscape ? styles.gridTool : styles.rowItem,
  } as const;
  const buttonStyle = !isLandscape && styles.rowItem;

  function handleCleanUp(): void {
    adjustPage({ isIlluminationNormalized: !isIlluminationNormalized });
    // Only the finished page shows the effect.
    onCroppingChange(false);
  }

  return (
    <>
      <View style={[styles.tools, isLandscape && styles.toolGrid]}>
        <ToolbarButton {...toolProps} icon={RotateCw} label="Rotate" onPress={rotatePage} />
        <ToolbarButton
          {...toolProps}
          icon={Crop}
          label="Crop"
          role="switch"
          isActive={isCropping}
          onPress={() => onCroppingChange(!isCropping)}
        />
        <ToolbarButton
          {...toolProps}
          icon={Sun}
          label="Clean up"
          role="switch"
          isActive={isIlluminationNormalized}
          onPress={handleCleanUp}
        />
        <ToolbarButton {...toolProps} icon={FilePlus} label="Add page" onPress={showCamera} />
      </View>
      <View style={isLandscape ? styles.buttonColumn : styles.buttonRow}>
        <ActionButton
          label="Retake"
          variant="neutral"
          shape="large"
          isDisabled={isSaving}
          onPress={retakePage}
          style={buttonStyle}
        />
        <ActionButton label="Use" shape="large" isBusy={isSaving} onPress={onUse} style={buttonStyle} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: SPACING.sm },
  toolGrid: { flexWrap: 'wrap' },
  gridTool: { flexGrow: 1, flexBasis: '40%', minHeight: 62 },
  rowItem: { flex: 1 },
  buttonRow: { flexDirection: 'row', gap: 12 },
  buttonColumn: { gap: SPACING.sm },
});
