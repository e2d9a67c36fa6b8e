import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import Hand from 'lucide-react-native/icons/hand';
import Highlighter from 'lucide-react-native/icons/highlighter';
import PenLine from 'lucide-react-native/icons/pen-line';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ColorSwatches } from '../../../components/ColorSwatches';
import { IconButton } from '../../../components/IconButton';
import { INK_COLORS } from '../../../domain/content/inkColors';
import { useServices, useStores } from '../../../hooks/useDependencies';
import type { DrawTool } from '../../../stores/editorStore';
import { useToolSettings } from './useToolSettings';

const TOOL_BUTTONS: Record<DrawTool, { label: string; icon: LucideIcon }> = {
  pen: { label: 'Pen', icon: PenLine },
  highlighter: { label: 'Highlighter', icon: Highlighter },
  eraser: { label: 'Eraser', icon: Eraser },
  pan: { label: 'Move page', icon: Hand },
};

export function ToolButton({ tool }: { tool: DrawTool }): ReactElement {
  const { editorStore } = useStores();
  const { hapticFeedback } = useServices();
  const isChecked = useStore(editorStore, (state) => state.drawTool === tool);

  function handlePress(): void {
    hapticFeedback.playLightImpact();
    editorStore.getState().setDrawTool(tool);
  }

  return (
    <IconButton
      {...TOOL_BUTTONS[tool]}
      role="radio"
      variant="neutral"
      isChecked={isChecked}
      onPress={handlePress}
    />
  );
}

export function InkToolButtons(): ReactElement {
  return (
    <View role="radiogroup" aria-label="Tool" style={styles.row}>
      <ToolButton tool="pen" />
      <ToolButton tool="highlighter" />
      <ToolButton tool="eraser" />
    </View>
  );
}

export function ShapesToggle(): ReactElement {
  const { editorStore } = useStores();
  const { hapticFeedback } = useServices();
  const isChecked = useStore(editorStore, (state) => state.isShapesEnabled);

  function handlePress(): void {
    hapticFeedback.playLightImpact();
    editorStore.getState().toggleShapes();
  }

  return (
    <IconButton
      icon={Shapes}
      label="Shapes"
      role="switch"
      variant="neutral"
      isChecked={isChecked}
      onPress={handlePress}
    />
  );
}

export function InkSwatches(): ReactElement {
  const { isInkTool, color, setColor } = useToolSettings();
  return <ColorSwatches colors={INK_COLORS} selectedKey={isInkTool ? color : null} onSelect={setColor} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
