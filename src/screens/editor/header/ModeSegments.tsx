import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { ICON_SIZE, MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { useModeTabs } from './useModeTabs';

const TRACK_PADDING = 2;

export function ModeSegments(): ReactElement {
  const palette = usePalette();
  const modeTabs = useModeTabs();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: palette.surfaceSelected }]}>
      {modeTabs.map(({ label, icon: Icon, isActive, onPress }) => {
        const color = isActive ? 'tint' : 'secondaryLabel';
        return (
          <PressableOpacity
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={onPress}
            style={[styles.segment, isActive && { backgroundColor: palette.surface }]}
          >
            <Icon size={ICON_SIZE.row} color={palette[color]} />
            <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
              {label}
            </AppText>
          </PressableOpacity>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.card + TRACK_PADDING },
  segment: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
  },
});
