import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentContent } from '../../../hooks/useCurrentPage';
import { SPACING } from '../../../theme/metrics';
import { LanguageOffer } from './LanguageOffer';
import { LargeTextView } from './LargeTextView';
import { PlaybackBar } from './PlaybackBar';
import { RecognitionStatus } from './RecognitionStatus';

/** The playback controls or, until the page has text, the state of its recognition. */
export function ReadModeBars(): ReactElement {
  const hasText = useCurrentContent(({ textBlocks }) => textBlocks.length > 0);
  const [isLargeTextOpen, setIsLargeTextOpen] = useState(false);
  return (
    <View style={styles.bars}>
      {hasText ? (
        <>
          <LanguageOffer />
          <PlaybackBar onOpenLargeText={() => setIsLargeTextOpen(true)} />
          {isLargeTextOpen && <LargeTextView onClose={() => setIsLargeTextOpen(false)} />}
        </>
      ) : (
        <RecognitionStatus />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
});
