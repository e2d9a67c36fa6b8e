import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitIntoRuns } from '../../../domain/recognition/rows';
import type { ReadTarget } from '../../../domain/speech/readTargets';
import { AccessibleParagraph } from './AccessibleParagraph';

/**
 * VoiceOver and TalkBack order sibling views by position, which would interleave two columns, but they
 * finish one container before the next. So each top-to-bottom run of paragraphs has its own container,
 * which starts one unit lower than the previous one.
 */
export function AccessibleColumns({ targets }: { targets: ReadTarget[] }): ReactElement[] {
  const columns = splitIntoRuns(targets, (previous, next) => next.outline.y <= previous.outline.y);
  return columns.map((column, index) => (
    <View key={index} collapsable={false} style={[styles.column, { top: index }]}>
      {column.map((target) => (
        <AccessibleParagraph key={target.paragraph.id} target={target} parentTop={index} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  column: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
