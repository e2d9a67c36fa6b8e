import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Files from 'lucide-react-native/icons/files';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { PressableOpacity } from '../../../components/PressableOpacity';
import { formatCardDate, formatLastUpdate } from '../../../domain/browsing/dateLabels';
import { getItemStatus } from '../../../domain/browsing/getItemStatus';
import { formatCount } from '../../../domain/formatting/formatCount';
import type { LibraryItem } from '../../../domain/library/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../../theme/metrics';
import { LIGHT_PALETTE } from '../../../theme/palette';
import { PaletteContext, usePalette } from '../../../theme/paletteContext';
import { ItemThumbnail } from '../ItemThumbnail';
import { buildAccessibilityActionProps, buildItemActions } from '../menuActions';
import { useOpenModal } from '../modals/modalContext';
import { STATUS_BADGE_PROPS } from '../statusBadges';
import { SwipeToDelete } from '../SwipeToDelete';

const CARD_PADDING = SPACING.sm;
/** The proportions of Letter paper. */
const THUMBNAIL_ASPECT_RATIO = 8.5 / 11;

interface WorksheetCardProps {
  item: LibraryItem;
  width: number;
  today: number;
}

export const WorksheetCard = memo(function WorksheetCard({
  item,
  width,
  today,
}: WorksheetCardProps): ReactElement {
  const palette = usePalette();
  const navigation = useAppNavigation();
  const openModal = useOpenModal();
  const status = getItemStatus(item);
  const pageCountLabel = item.pages.length > 1 ? formatCount(item.pages.length, 'page') : null;
  const labelParts = [
    item.title,
    pageCountLabel,
    status?.description,
    formatLastUpdate(item.updatedAt, today),
  ];
  const thumbnailWidth = width - 2 * CARD_PADDING;
  const thumbnailHeight = Math.ceil(thumbnailWidth / THUMBNAIL_ASPECT_RATIO);

  function handleShowActions(): void {
    openModal({ kind: 'itemActions', item });
  }

  return (
    <SwipeToDelete
      recordId={item.id}
      recordName={item.title}
      onDelete={() => openModal({ kind: 'deleteItem', item })}
      style={[styles.frame, { width }]}
    >
      <Pressable
        role="button"
        aria-label={labelParts.filter(Boolean).join(', ')}
        {...buildAccessibilityActionProps(buildItemActions(item, openModal))}
        onPress={() => navigation.navigate('Editor', { itemId: item.id })}
        onLongPress={handleShowActions}
        style={({ pressed }) => [
          styles.card,
          { backgroundColor: pressed ? palette.surfaceSelected : palette.surface },
        ]}
      >
        <View>
          <ItemThumbnail item={item} width={thumbnailWidth} height={thumbnailHeight} />
          {pageCountLabel !== null && (
            <View style={styles.pageCount}>
              <PaletteContext value={LIGHT_PALETTE}>
                <Badge label={pageCountLabel} icon={Files} tone="neutral" />
              </PaletteContext>
            </View>
          )}
        </View>
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {item.title}
        </AppText>
        <View style={styles.footer}>
          <AppText variant="caption" color="secondaryLabel">
            {formatCardDate(item.updatedAt, today)}
          </AppText>
          {status && <Badge label={status.label} {...STATUS_BADGE_PROPS[status.kind]} />}
        </View>
      </Pressable>
      <PressableOpacity
        aria-label={`More actions for ${item.title}`}
        onPress={handleShowActions}
        style={[styles.moreButton, { top: CARD_PADDING + thumbnailHeight - MIN_TOUCH_TARGET }]}
      >
        <View style={styles.moreCircle}>
          <Ellipsis size={18} color={LIGHT_PALETTE.secondaryLabel} />
        </View>
      </PressableOpacity>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card },
  card: { flexGrow: 1, padding: CARD_PADDING },
  pageCount: {
    position: 'absolute',
    left: SPACING.sm,
    right: MIN_TOUCH_TARGET,
    bottom: 11,
    flexDirection: 'row',
  },
  title: { flexGrow: 1, marginTop: 10, marginHorizontal: SPACING.xs },
  footer: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    margin: SPACING.xs,
  },
  moreButton: {
    position: 'absolute',
    right: CARD_PADDING,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: SPACING.sm,
  },
  moreCircle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_PALETTE.surfaceSelected,
  },
});
