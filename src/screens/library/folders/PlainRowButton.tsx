import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { ICON_SIZE } from '../../../theme/metrics';
import type { ColorToken } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';

interface PlainRowButtonProps {
  label: string;
  icon: LucideIcon;
  color: ColorToken;
  onPress: () => void;
}

/** A button without a card, whose icon and label line up with those of the folder rows. */
export function PlainRowButton({ label, icon: Icon, color, onPress }: PlainRowButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PressableOpacity aria-label={label} onPress={onPress} style={styles.button}>
      <Icon size={ICON_SIZE.row} color={palette[color]} />
      <AppText variant="rowTitle" color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 18, paddingHorizontal: 22 },
  label: { flex: 1 },
});
