import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { AppText } from './AppText';
import { GroupedCellHeading } from './GroupedCell';

interface ListGroupProps {
  heading?: string;
  footer?: string;
  /** Distance from the card's left edge to the separators between rows. */
  separatorInset?: number;
  children: ReactNode;
}

/** A flat card of rows, with a separator between each pair of children. */
export function ListGroup({
  heading,
  footer,
  separatorInset = SPACING.md,
  children,
}: ListGroupProps): ReactElement {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  const separatorStyle = { marginLeft: separatorInset, backgroundColor: palette.rowSeparator };
  return (
    <View>
      {heading !== undefined && <GroupedCellHeading text={heading} />}
      <View style={[styles.card, { backgroundColor: palette.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.separator, separatorStyle]} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="caption" color="secondaryLabel" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth },
  footer: { paddingHorizontal: SPACING.md, paddingTop: 6 },
});
