import { type ReactElement, useRef, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import { PressableOpacity } from '../../src/components/PressableOpacity';
import type { PullDownMenuProps } from '../../src/services/pullDownMenu';
import { RADIUS, SHADOW, SPACING } from '../../src/theme/metrics';
import { getElevatedPalette } from '../../src/theme/palette';
import { PaletteContext, usePalette } from '../../src/theme/paletteContext';

const MENU_WIDTH = 260;

/** Draws what the system's pull-down menu shows on a device. */
export function PreviewPullDownMenu({ label, actions, children }: PullDownMenuProps): ReactElement {
  const palette = usePalette();
  const triggerRef = useRef<View>(null);
  const [position, setPosition] = useState<{ left: number; top: number } | null>(null);

  function handleOpen(): void {
    const { right, bottom } = triggerRef.current!.getBoundingClientRect();
    setPosition({ left: Math.max(SPACING.sm, right - MENU_WIDTH), top: bottom + SPACING.xs });
  }

  function handleClose(): void {
    setPosition(null);
  }

  return (
    <View ref={triggerRef}>
      <PressableOpacity aria-label={label} onPress={handleOpen}>
        {children}
      </PressableOpacity>
      {position && (
        <Modal transparent aria-label={label} onRequestClose={handleClose}>
          <Pressable tabIndex={-1} onPress={handleClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.menu, position]}>
            <PaletteContext value={getElevatedPalette(palette)}>
              <ListGroup separatorInset={0}>
                {actions.map((action) => (
                  <ListRow
                    key={action.title}
                    title={action.title}
                    icon={action.icon}
                    tone={action.isDestructive ? 'destructive' : 'default'}
                    isChecked={action.isChecked}
                    onPress={() => {
                      handleClose();
                      action.onSelect();
                    }}
                  />
                ))}
              </ListGroup>
            </PaletteContext>
          </View>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', width: MENU_WIDTH, borderRadius: RADIUS.card, boxShadow: SHADOW.floating },
});
