import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ear from 'lucide-react-native/icons/ear';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { BarSeparator } from '../../../components/FloatingBar';
import { IconButton } from '../../../components/IconButton';
import { ToolbarButton } from '../../../components/ToolbarButton';
import { useStores } from '../../../hooks/useDependencies';
import { MAX_TOOLBAR_FONT_SCALE, SPACING } from '../../../theme/metrics';
import { useAnswerNavigation } from './useAnswerNavigation';

/** A narrower window has no room for the icon of Next. */
const MIN_WINDOW_WIDTH_FOR_NEXT_ICON = 375;

/** The children of the answer bar's row. The compact form puts labels under their icons. */
export function AnswerControls({ isCompact }: { isCompact: boolean }): ReactElement {
  const actions = useStores().textEditingStore.getState();
  const { positionLabel, hasPrevious, hasNext, isAnswered } = useAnswerNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasNextIcon = width / Math.min(fontScale, MAX_TOOLBAR_FONT_SCALE) >= MIN_WINDOW_WIDTH_FOR_NEXT_ICON;
  const nextIcon = hasNext ? ChevronRight : Check;
  const speechButtons = [
    { icon: Volume2, label: 'Question', onPress: actions.speakQuestion },
    { icon: Ear, label: 'My answer', onPress: actions.speakAnswer, isDisabled: !isAnswered },
  ];
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label="Previous"
        isDisabled={!hasPrevious}
        onPress={actions.selectPreviousAnswer}
      />
      <AppText
        variant={isCompact ? 'captionStrong' : 'label'}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        style={[styles.position, isCompact ? styles.compactPosition : styles.regularPosition]}
      >
        {positionLabel}
      </AppText>
      {!isCompact && <BarSeparator />}
      {speechButtons.map((button) =>
        isCompact ? (
          <ToolbarButton key={button.label} {...button} inactiveColor="tint" />
        ) : (
          <ActionButton key={button.label} {...button} variant="tinted" shape="pill" />
        ),
      )}
      <ActionButton
        label={hasNext ? 'Next' : 'Finish'}
        icon={hasNextIcon ? nextIcon : undefined}
        iconPosition="trailing"
        shape="pill"
        onPress={actions.selectNextAnswer}
        style={styles.next}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Digits of one width keep Next in the same position from blank to blank.
  position: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  regularPosition: { flexShrink: 1, paddingRight: SPACING.xs },
  compactPosition: { flexGrow: 1, flexShrink: 1 },
  next: { gap: SPACING.xs },
});
