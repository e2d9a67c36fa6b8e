import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useTextEditing } from './useTextEditing';

const MOVE_STEP_POINTS = 4;
const WIDTH_STEP_POINTS = 20;

const BUTTONS = [
  { icon: ArrowLeft, label: 'Move left', offset: { x: -MOVE_STEP_POINTS } },
  { icon: ArrowUp, label: 'Move up', offset: { y: -MOVE_STEP_POINTS } },
  { icon: ArrowDown, label: 'Move down', offset: { y: MOVE_STEP_POINTS } },
  { icon: ArrowRight, label: 'Move right', offset: { x: MOVE_STEP_POINTS } },
  { icon: FoldHorizontal, label: 'Narrower', offset: { w: -WIDTH_STEP_POINTS } },
  { icon: UnfoldHorizontal, label: 'Wider', offset: { w: WIDTH_STEP_POINTS } },
];

/** The tap alternative to dragging the selected box and its handles. */
export function FrameButtons(): ReactElement {
  const nudgeFrame = useTextEditing((state) => state.nudgeFrame);
  return (
    <View style={styles.row}>
      {BUTTONS.map(({ icon, label, offset }) => (
        <IconButton key={label} icon={icon} label={label} onPress={() => nudgeFrame(offset)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: 2 },
});
