import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useAddPages } from '../../../hooks/useAddPages';
import { useDeviceViews } from '../../../hooks/useDependencies';
import { ICON_SIZE, MAX_TOOLBAR_FONT_SCALE, RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { buildImportActions } from '../../buildImportActions';
import { THUMBNAIL_INSET, THUMBNAIL_SIZE } from './PageThumbnail';
import { CELL_WIDTH } from './ReorderableCell';

/** The last cell of the page strip. */
export function AddPageMenu({ itemId }: { itemId: string }): ReactElement {
  const palette = usePalette();
  const { PullDownMenu } = useDeviceViews();
  const { takePhoto, choosePhotos, importPdf } = useAddPages({ itemId });
  return (
    <PullDownMenu
      label="Add page"
      actions={[
        { title: 'Use camera', icon: Camera, systemImageName: 'camera', onSelect: takePhoto },
        ...buildImportActions({ choosePhotos, importPdf }),
      ]}
    >
      <View style={styles.cell}>
        <View style={[styles.tile, { borderColor: palette.tint, backgroundColor: palette.surfaceTinted }]}>
          <Plus size={ICON_SIZE.bar} color={palette.tint} />
        </View>
        <AppText variant="captionStrong" color="tint" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
          Add page
        </AppText>
      </View>
    </PullDownMenu>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: CELL_WIDTH, alignItems: 'center', gap: SPACING.xs },
  tile: {
    ...THUMBNAIL_SIZE,
    margin: THUMBNAIL_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.badge,
  },
});
