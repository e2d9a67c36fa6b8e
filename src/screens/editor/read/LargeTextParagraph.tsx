import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Paragraph } from '../../../domain/recognition/paragraphs';
import { buildParagraphTokens } from '../../../domain/speech/buildParagraphTokens';
import { SPACING } from '../../../theme/metrics';
import { LargeTextToken } from './LargeTextToken';
import { useRecognizedContent } from './useRecognizedContent';

interface LargeTextParagraphProps {
  paragraph: Paragraph;
  isCorrecting: boolean;
  onPressWord: (wordIds: string[]) => void;
}

/** The words of a paragraph, scrolled so that the spoken one stays in view. */
export function LargeTextParagraph({
  paragraph,
  isCorrecting,
  onPressWord,
}: LargeTextParagraphProps): ReactElement {
  const content = useRecognizedContent();
  const tokens = useMemo(() => buildParagraphTokens(paragraph, content), [paragraph, content]);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleHeightRef = useRef(0);

  const centerWord = useCallback(
    ({ y, height }: LayoutRectangle) => {
      const offset = Math.max(0, y + height - visibleHeightRef.current / 2);
      scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
    },
    [isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => {
        visibleHeightRef.current = nativeEvent.layout.height;
      }}
    >
      <View style={styles.words}>
        {tokens.map((token, index) => (
          <LargeTextToken
            key={index}
            token={token}
            isCorrecting={isCorrecting}
            onPress={onPressWord}
            onSpoken={centerWord}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  words: {
    width: '100%',
    maxWidth: 820,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    rowGap: 12,
  },
});
