import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_WHITE } from '../theme/palette';

interface IconTileProps {
  icon: LucideIcon;
  backgroundColor: string;
}

/** A white icon on a coloured rounded square, at the start of a row. */
export function IconTile({ icon: Icon, backgroundColor }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon size={18} color={FIXED_WHITE} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 32, height: 32, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
});
