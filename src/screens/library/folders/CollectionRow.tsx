import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { type Collection, getLastUpdateTime, isFolderCollection } from '../../../domain/browsing/collections';
import { formatLastUpdate } from '../../../domain/browsing/dateLabels';
import { formatCount } from '../../../domain/formatting/formatCount';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { buildAccessibilityActionProps, buildFolderActions } from '../menuActions';
import { useOpenModal } from '../modals/modalContext';
import { SwipeToDelete } from '../SwipeToDelete';
import { useToday } from '../useToday';
import { CollectionIcon } from './CollectionIcon';

/** At the default text size. Larger text gets more lines, so that as much of the name stays visible. */
const TITLE_LINE_COUNT = 2;

interface CollectionRowProps {
  collection: Collection;
  isSelected: boolean;
  hasChevron: boolean;
  onPress: () => void;
}

export function CollectionRow({ collection, ...forwardedProps }: CollectionRowProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const openModal = useOpenModal();
  const itemCount = collection.items.length;
  const lastUpdateTime = getLastUpdateTime(collection);
  const subtitle = lastUpdateTime === null ? 'Empty' : formatLastUpdate(lastUpdateTime, today);
  const rowProps = {
    ...forwardedProps,
    'aria-label': `${collection.name}, ${formatCount(itemCount, 'worksheet')}, ${subtitle}`,
    title: collection.name,
    maxTitleLineCount: Math.ceil(TITLE_LINE_COUNT * fontScale),
    subtitle,
    leading: <CollectionIcon collection={collection} />,
    trailing: (
      <View style={[styles.count, { backgroundColor: palette.screenBackground }]}>
        <AppText variant="captionStrong" color="secondaryLabel">
          {itemCount}
        </AppText>
      </View>
    ),
  };

  if (!isFolderCollection(collection)) {
    return <ListRow {...rowProps} />;
  }
  return (
    <SwipeToDelete
      recordId={collection.id}
      recordName={collection.name}
      onDelete={() => openModal({ kind: 'deleteFolder', collection })}
    >
      <ListRow
        {...rowProps}
        {...buildAccessibilityActionProps(buildFolderActions(collection, openModal))}
        onLongPress={() => openModal({ kind: 'folderActions', collection })}
      />
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.pill },
});
