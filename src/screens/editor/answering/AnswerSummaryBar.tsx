import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FloatingBar } from '../../../components/FloatingBar';
import { computeAnswerProgress } from '../../../domain/answers/computeAnswerProgress';
import { formatCount } from '../../../domain/formatting/formatCount';
import type { AnswerProgress } from '../../../domain/library/types';
import { isRecognitionUnfinished } from '../../../domain/library/items';
import { getVisibleCenter } from '../../../domain/viewport/viewportNavigation';
import { useCurrentItem, useCurrentWorksheet } from '../../../hooks/useCurrentPage';
import { useStores } from '../../../hooks/useDependencies';
import { ICON_SIZE, MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { useTextEditing } from '../text/useTextEditing';
import { useViewport } from '../viewport/viewportContext';

/** Sums all pages of the open item, unsaved edits included. */
function useItemProgress(): AnswerProgress {
  const openContents = useStore(useStores().contentStore, (state) => state.openContents);
  const itemProgress = { answeredCount: 0, totalCount: 0 };
  for (const page of useCurrentItem().pages) {
    const content = openContents[page.id];
    const progress = content ? computeAnswerProgress(content) : page.answerProgress;
    itemProgress.answeredCount += progress?.answeredCount ?? 0;
    itemProgress.totalCount += progress?.totalCount ?? 0;
  }
  return itemProgress;
}

interface MessageBarProps {
  title: string;
  detail: string;
  isSuccess?: boolean;
  children?: ReactNode;
}

function MessageBar({ title, detail, isSuccess = false, children }: MessageBarProps): ReactElement {
  const palette = usePalette();
  const Icon = isSuccess ? CircleCheck : Pointer;
  return (
    <FloatingBar>
      <View style={styles.message}>
        <Icon size={ICON_SIZE.bar} color={isSuccess ? palette.successLabel : palette.tint} />
        <View accessible role="status" style={styles.texts}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryLabel" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
            {detail}
          </AppText>
        </View>
      </View>
      {children}
    </FloatingBar>
  );
}

/** Its button starts a box for users who cannot aim a tap, such as those with a screen reader. */
function FreeTextBar(): ReactElement {
  const { settledTransform, layout } = useViewport();
  const addTextBox = useTextEditing((state) => state.addTextBox);
  const isDetecting = isRecognitionUnfinished(useCurrentWorksheet());
  return (
    <MessageBar
      title="Tap the page to type"
      detail={isDetecting ? 'Looking for blanks…' : 'Drag your text to move it'}
    >
      <ActionButton
        label="Add text"
        variant="tinted"
        shape="pill"
        onPress={() => addTextBox(getVisibleCenter(settledTransform, layout))}
      />
    </MessageBar>
  );
}

/** Says what to do next while nothing is selected. */
export function AnswerSummaryBar(): ReactElement {
  const { answeredCount, totalCount } = useItemProgress();
  const selectFirstAnswer = useTextEditing((state) => state.selectFirstAnswer);
  const selectFirstEmptyAnswer = useTextEditing((state) => state.selectFirstEmptyAnswer);

  if (totalCount === 0) {
    return <FreeTextBar />;
  }
  if (answeredCount === totalCount) {
    return (
      <MessageBar isSuccess title="Every blank is answered" detail="Tap Export to hand it in">
        <ActionButton label="Review" variant="tinted" shape="pill" onPress={selectFirstAnswer} />
      </MessageBar>
    );
  }
  const isStarted = answeredCount > 0;
  const emptyBlanks = formatCount(totalCount - answeredCount, 'blank');
  return (
    <MessageBar title={`${emptyBlanks} ${isStarted ? 'left' : 'to fill in'}`} detail="Tap the page to type">
      <ActionButton
        label={isStarted ? 'Continue' : 'Start'}
        icon={ChevronRight}
        iconPosition="trailing"
        shape="pill"
        onPress={selectFirstEmptyAnswer}
        style={styles.button}
      />
    </MessageBar>
  );
}

const styles = StyleSheet.create({
  message: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 10,
    paddingRight: 12,
  },
  texts: { flexShrink: 1 },
  button: { gap: SPACING.xs },
});
