import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { getItemStatus } from '../../../domain/browsing/getItemStatus';
import type { LibraryItem } from '../../../domain/library/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ICON_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { ItemThumbnail } from '../ItemThumbnail';
import { STATUS_BADGE_PROPS } from '../statusBadges';

export function ContinueCard({ item }: { item: LibraryItem }): ReactElement {
  const palette = usePalette();
  const navigation = useAppNavigation();
  const status = getItemStatus(item);
  return (
    <PressableOpacity
      aria-label={status ? `Continue ${item.title}, ${status.description}` : `Continue ${item.title}`}
      onPress={() => navigation.navigate('Editor', { itemId: item.id })}
      style={[styles.card, { backgroundColor: palette.surface }]}
    >
      <ItemThumbnail item={item} width={78} height={101} />
      <View style={styles.texts}>
        <View>
          <AppText variant="caption" color="secondaryLabel">
            Continue
          </AppText>
          <AppText variant="header" numberOfLines={2}>
            {item.title}
          </AppText>
        </View>
        {status && <Badge label={status.description} {...STATUS_BADGE_PROPS[status.kind]} />}
      </View>
      <ChevronRight size={ICON_SIZE.row} color={palette.controlOutline} />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
});
