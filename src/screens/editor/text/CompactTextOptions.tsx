import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Radical from 'lucide-react-native/icons/radical';
import SquareX from 'lucide-react-native/icons/square-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { useStores } from '../../../hooks/useDependencies';
import { MIN_TOUCH_TARGET, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { useIsShortWindow } from '../../../theme/useIsShortWindow';
import { ReadQuestionsSwitch } from '../answering/ReadQuestionsSwitch';
import { FrameButtons } from './FrameButtons';
import { SymbolRow } from './SymbolRow';
import { FontSizeControl, FontSizeValue, TextColorControl } from './TextStyleControls';
import { useHasTypedText, useTextEditing } from './useTextEditing';

function StylePanel(): ReactElement {
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <FontSizeControl style={styles.fill} />
        <FontSizeValue />
      </View>
      <TextColorControl />
    </View>
  );
}

function OptionsPanel(): ReactElement {
  const { speakTextBox, duplicateTextBox } = useStores().textEditingStore.getState();
  const buttonProps = {
    variant: 'tinted',
    shape: 'pill',
    isDisabled: !useHasTypedText(),
    style: styles.fill,
  } as const;
  return (
    <>
      <ReadQuestionsSwitch />
      <View style={[styles.panel, styles.row]}>
        <ActionButton {...buttonProps} icon={Volume2} label="Read aloud" onPress={speakTextBox} />
        <ActionButton {...buttonProps} icon={Copy} label="Duplicate" onPress={duplicateTextBox} />
      </View>
      <FrameButtons />
    </>
  );
}

const PANELS = [
  { label: 'Style', icon: ALargeSmall, content: <StylePanel /> },
  { label: 'Symbols', icon: Radical, content: <SymbolRow columnCount={7} /> },
  { label: 'Options', icon: Ellipsis, content: <OptionsPanel />, isTall: true },
];

type Panel = (typeof PANELS)[number];

/** The options of the selection in a narrow window: one row of buttons, three of which open a panel above it. */
export function CompactTextOptions(): ReactElement {
  const { dismissField, deleteTextBox, clearSelection, setIsTyping } =
    useStores().textEditingStore.getState();
  const palette = usePalette();
  const isShortWindow = useIsShortWindow();
  const [selectedPanel, setSelectedPanel] = useState<Panel | null>(null);
  const isTyping = useTextEditing((state) => state.isTyping);
  const hasTextBox = useTextEditing((state) => state.textBox !== null);
  const hasField = useTextEditing((state) => state.group !== null);
  const hasTypedText = useHasTypedText();
  // A short window has room for a tall panel or the keyboard, but not for both.
  const openPanel = isShortWindow && isTyping && selectedPanel?.isTall ? null : selectedPanel;

  function handleTogglePanel(panel: Panel): void {
    setSelectedPanel(panel === openPanel ? null : panel);
    if (isShortWindow && panel.isTall) {
      setIsTyping(panel === openPanel);
    }
  }

  return (
    <View>
      {hasTextBox && openPanel && (
        <View style={[styles.openPanel, { borderColor: palette.rowSeparator }]}>{openPanel.content}</View>
      )}
      {!hasTextBox && <ReadQuestionsSwitch />}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.buttons}
      >
        {PANELS.map((panel) => (
          <ToolbarButton
            key={panel.label}
            role="switch"
            icon={panel.icon}
            label={panel.label}
            isActive={hasTextBox && panel === openPanel}
            isDisabled={!hasTextBox}
            onPress={() => handleTogglePanel(panel)}
            style={styles.button}
          />
        ))}
        {hasField && !hasTypedText ? (
          <ToolbarButton
            icon={SquareX}
            label="Not a blank"
            onPress={dismissField}
            style={styles.wideButton}
          />
        ) : (
          <ToolbarButton
            icon={Trash2}
            label="Delete"
            inactiveColor="errorLabel"
            onPress={deleteTextBox}
            style={styles.wideButton}
          />
        )}
        <ToolbarButton
          icon={Check}
          label="Done"
          inactiveColor="tint"
          onPress={clearSelection}
          style={styles.button}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  openPanel: { paddingVertical: 2, borderBottomWidth: StyleSheet.hairlineWidth },
  panel: { paddingHorizontal: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  buttons: { flexGrow: 1, paddingHorizontal: SPACING.xs, paddingVertical: 3 },
  button: { flexGrow: 1, minWidth: 56, minHeight: MIN_TOUCH_TARGET },
  // Both labels fit this width, so the row does not shift at the first keystroke.
  wideButton: { flexGrow: 1, minWidth: 80, minHeight: MIN_TOUCH_TARGET },
});
