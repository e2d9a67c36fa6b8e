import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitSize } from '../../domain/capture/imageSizes';
import type { Size } from '../../domain/geometry/types';

interface FittedFrameProps {
  /** Gives the content its aspect ratio. */
  contentSize: Size;
  margin: number;
  renderContent: (fittedSize: Size) => ReactNode;
}

/** With even sides, content that is turned about its centre stays on whole pixels and shows no seam. */
function roundToEven(length: number): number {
  return Math.max(2, 2 * Math.round(length / 2));
}

/** Fills its parent and centres content that is as large as fits. */
export function FittedFrame({ contentSize, margin, renderContent }: FittedFrameProps): ReactElement {
  const [frameSize, setFrameSize] = useState<Size>({ width: 0, height: 0 });
  const fittedSize = fitSize(contentSize, {
    width: Math.max(1, frameSize.width - 2 * margin),
    height: Math.max(1, frameSize.height - 2 * margin),
  });
  return (
    <View
      testID="fitted-frame"
      onLayout={(event) => setFrameSize(event.nativeEvent.layout)}
      style={[styles.frame, frameSize.width === 0 && styles.unmeasured]}
    >
      {renderContent({ width: roundToEven(fittedSize.width), height: roundToEven(fittedSize.height) })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  unmeasured: { opacity: 0 },
});
