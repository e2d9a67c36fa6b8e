import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { AppText } from './AppText';

interface GroupedCellProps {
  rowIndex: number;
  rowCount: number;
  separatorInset?: number;
  children: ReactNode;
}

/** A row of a virtualised list. Together the rows look like one ListGroup. */
export function GroupedCell({
  rowIndex,
  rowCount,
  separatorInset = SPACING.md,
  children,
}: GroupedCellProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: palette.surface },
        rowIndex === 0 && styles.first,
        rowIndex === rowCount - 1 && styles.last,
      ]}
    >
      {rowIndex > 0 && (
        <View
          style={[styles.separator, { marginLeft: separatorInset, backgroundColor: palette.rowSeparator }]}
        />
      )}
      {children}
    </View>
  );
}

/** Goes at the end of the list's header, directly above the first GroupedCell. */
export function GroupedCellHeading({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" variant="caption" color="secondaryLabel" style={styles.heading}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.md, paddingBottom: 6, textTransform: 'uppercase' },
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  separator: { height: StyleSheet.hairlineWidth },
});
