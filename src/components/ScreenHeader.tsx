import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Shows a Back button. */
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A centred title between two button slots, inside the top and side safe-area insets. */
export function ScreenHeader({ title, onBack, leading, trailing }: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.header, { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }]}
    >
      <View style={styles.slot}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        {leading}
      </View>
      <AppText
        role="heading"
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.slot}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 12,
  },
  slot: { minWidth: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
});
