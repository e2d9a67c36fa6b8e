import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark } from '../../../components/AppMark';
import { AppText } from '../../../components/AppText';
import type { Collections } from '../../../domain/browsing/collections';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { FolderList } from './FolderList';
import { PlainRowButton } from './PlainRowButton';

interface FolderListPaneProps {
  width: number;
  collections: Collections;
  selectedId: string;
  onSelect: (collectionId: string) => void;
}

export function FolderListPane({ width, ...listProps }: FolderListPaneProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  return (
    <View
      style={[
        styles.pane,
        { width, paddingTop: insets.top, paddingBottom: insets.bottom, borderColor: palette.rowSeparator },
      ]}
    >
      <View style={styles.brand}>
        <AppMark size={36} />
        <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
          Sheetlark
        </AppText>
      </View>
      <FolderList {...listProps} />
      <View style={styles.footer}>
        <PlainRowButton
          label="Settings"
          icon={Settings}
          color="secondaryLabel"
          onPress={() => navigation.navigate('Preferences')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { borderRightWidth: StyleSheet.hairlineWidth },
  brand: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    margin: SPACING.md,
    marginTop: SPACING.lg,
  },
  footer: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
