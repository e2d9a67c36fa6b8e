import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, ICON_SIZE, SPACING } from '../theme/metrics';
import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';
import { AppText } from './AppText';
import { Spinner } from './Spinner';

type RowTone = 'default' | 'action' | 'destructive';

const ROW_COLORS: Record<RowTone, { title: ColorToken; icon: ColorToken }> = {
  default: { title: 'primaryLabel', icon: 'tint' },
  action: { title: 'tint', icon: 'tint' },
  destructive: { title: 'errorLabel', icon: 'errorLabel' },
};

type ForwardedProps = Pick<
  PressableProps,
  'aria-label' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface ListRowProps extends ForwardedProps {
  title: string;
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Secondary text at the right edge. */
  value?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, for example with an IconTile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: RowTone;
  hasChevron?: boolean;
  /** Makes the row a radio button that shows a tick when true. */
  isChecked?: boolean;
  /** Tints the row, for the current entry of a side pane. */
  isSelected?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  maxTitleLineCount,
  subtitle,
  value,
  icon: Icon,
  leading,
  trailing,
  tone = 'default',
  hasChevron = false,
  isChecked,
  isSelected = false,
  isBusy = false,
  isDisabled = false,
  onPress,
  ...forwardedProps
}: ListRowProps): ReactElement {
  const palette = usePalette();
  const colors = ROW_COLORS[tone];
  const content = (
    <>
      {leading}
      {Icon && <Icon size={ICON_SIZE.row} color={palette[colors.icon]} />}
      <View style={styles.texts}>
        <AppText
          variant={subtitle === undefined ? 'row' : 'rowTitle'}
          color={colors.title}
          numberOfLines={maxTitleLineCount}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryLabel">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="row" color="secondaryLabel" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isBusy && <Spinner />}
      {isChecked && <Check size={ICON_SIZE.row} color={palette.tint} />}
      {hasChevron && <ChevronRight size={ICON_SIZE.row} color={palette.controlOutline} />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      {...forwardedProps}
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-busy={isBusy}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: isSelected ? palette.surfaceTinted : palette.surface },
        pressed && { backgroundColor: palette.surfaceSelected },
        isDisabled && styles.disabled,
      ]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  disabled: { opacity: DISABLED_OPACITY },
});
