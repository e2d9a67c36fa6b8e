import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SHADOW, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { useIsWideWindow } from '../theme/useIsWideWindow';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling children. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet in a narrow window and a centred card in a wide one. It goes inside a ModalLayer. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWideWindow = useIsWideWindow();
  const positionStyle = isWideWindow ? styles.centered : [styles.bottom, { paddingBottom: insets.bottom }];
  return (
    <View style={[styles.sheet, positionStyle, { backgroundColor: palette.screenBackground }]}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label="Close" variant="secondary" onPress={onClose} />
      </View>
      <ScrollView
        contentContainerStyle={styles.section}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        {children}
      </ScrollView>
      {footer !== undefined && <View style={styles.section}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%', maxHeight: '96%', boxShadow: SHADOW.floating },
  centered: { maxWidth: 480, borderRadius: RADIUS.sheet, padding: SPACING.xs },
  bottom: { marginTop: 'auto', borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.md },
  title: { flex: 1 },
  section: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
