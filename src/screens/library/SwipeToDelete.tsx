import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { PressableOpacity } from '../../components/PressableOpacity';
import { ICON_SIZE, MAX_TOOLBAR_FONT_SCALE, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/paletteContext';

/** Wider than any window, so that a rightward drag on a closed row is left to the system's back gesture. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

/** At most one row is open in the app. */
let openSwipeable: SwipeableMethods | null = null;

function closeOtherSwipeable(swipeable: SwipeableMethods | null): void {
  if (openSwipeable !== swipeable) {
    openSwipeable?.close();
  }
  openSwipeable = swipeable;
}

interface SwipeToDeleteProps {
  /** The row closes when this changes, which happens when a list recycles it for another record. */
  recordId: string;
  /** Read by a screen reader as part of the button's label. */
  recordName: string;
  onDelete: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SwipeToDelete({
  recordId,
  recordName,
  onDelete,
  style,
  children,
}: SwipeToDeleteProps): ReactElement {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const previousRecordIdRef = useRef(recordId);
  const [isRevealed, setIsRevealed] = useState(false);

  useLayoutEffect(() => {
    if (isRevealed && recordId !== previousRecordIdRef.current) {
      // `reset` moves the row back at once, and `close` disables the tap gesture that `reset` leaves enabled.
      swipeableRef.current?.reset();
      swipeableRef.current?.close();
    }
    previousRecordIdRef.current = recordId;
  }, [isRevealed, recordId]);

  // ReanimatedSwipeable rebuilds its gestures whenever one of these callbacks changes.
  const handleDragStart = useCallback(() => {
    closeOtherSwipeable(swipeableRef.current);
    setIsRevealed(true);
  }, []);
  const handleClose = useCallback(() => setIsRevealed(false), []);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  function renderDeleteAction(): ReactElement {
    return (
      <View style={styles.action}>
        {isRevealed && (
          <PressableOpacity
            aria-label={`Delete ${recordName}`}
            onPress={handleDelete}
            style={[styles.button, { backgroundColor: palette.errorLabel }]}
          >
            <Trash size={ICON_SIZE.row} color={palette.filledButtonLabel} />
            <AppText
              variant="captionStrong"
              color="filledButtonLabel"
              maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
            >
              Delete
            </AppText>
          </PressableOpacity>
        )}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={isRevealed ? undefined : UNREACHABLE_DRAG_OFFSET}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={handleClose}
      containerStyle={style}
      childrenContainerStyle={styles.content}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  action: { width: 84 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
