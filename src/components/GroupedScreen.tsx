import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { ScreenHeader } from './ScreenHeader';

interface GroupedScreenProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

/** A header above a scrolling, centred column of ListGroups. */
export function GroupedScreen({ title, onBack, children }: GroupedScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: palette.screenBackground }]}>
      <ScreenHeader title={title} onBack={onBack} />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        }}
      >
        <View style={styles.column}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: 640, alignSelf: 'center', gap: SPACING.lg, padding: SPACING.md },
});
