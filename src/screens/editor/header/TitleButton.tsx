import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { PressableOpacity } from '../../../components/PressableOpacity';
import type { LibraryItem } from '../../../domain/library/types';
import { useStores } from '../../../hooks/useDependencies';
import { MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { useIsWideWindow } from '../../../theme/useIsWideWindow';
import { hasSaveFailed } from '../saving/saveFailure';

interface TitleButtonProps {
  item: LibraryItem;
  onPress: () => void;
}

/** The title above its folder and save status. */
export function TitleButton({ item, onPress }: TitleButtonProps): ReactElement {
  const palette = usePalette();
  const isWideWindow = useIsWideWindow();
  const { contentStore, libraryStore } = useStores();
  const saveStatus = useStore(contentStore, (state) => state.saveStatus);
  const folder = useStore(libraryStore, (state) => state.folders.find(({ id }) => id === item.folderId));
  const isUnsaved = hasSaveFailed(saveStatus);
  const progressText = saveStatus === 'saved' ? 'Saved' : 'Saving…';
  const statusText = isUnsaved ? 'Not saved' : `${folder?.name ?? 'Unfiled'} · ${progressText}`;
  return (
    <PressableOpacity
      aria-label={`Rename ${item.title}, ${statusText}`}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.titleRow}>
        <AppText
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          style={styles.title}
        >
          {item.title}
        </AppText>
        {isWideWindow && (
          <View>
            <Pencil size={14} color={palette.secondaryLabel} />
          </View>
        )}
      </View>
      <AppText
        variant={isUnsaved ? 'captionStrong' : 'caption'}
        color={isUnsaved ? 'errorLabel' : 'secondaryLabel'}
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
      >
        {statusText}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
