import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useStores } from '../../../hooks/useDependencies';
import { MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { FONT_FAMILY } from '../../../theme/typography';

const SEARCH_LABEL = 'Search titles and text';
/** Bounds the number of terms when a long text is pasted. */
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ query, onChangeQuery, style }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  const { searchStore } = useStores();
  return (
    <View style={[styles.field, { backgroundColor: palette.surface }, style]}>
      <View style={styles.icon}>
        <Search size={18} color={palette.secondaryLabel} />
      </View>
      <TextInput
        role="searchbox"
        aria-label={SEARCH_LABEL}
        placeholder={SEARCH_LABEL}
        placeholderTextColor={palette.secondaryLabel}
        cursorColor={palette.tint}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        onChangeText={onChangeQuery}
        // Indexing starts while the keyboard opens, before the first keystroke.
        onFocus={() => searchStore.getState().refreshIndex()}
        style={[styles.input, { color: palette.primaryLabel }]}
      />
      {query !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          variant="secondary"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 38,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
});
