import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { MessagePanel } from '../../components/MessagePanel';
import { Spinner } from '../../components/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useDependencies';
import { SPACING } from '../../theme/metrics';

interface PagePlaceholderProps {
  /** The page whose content could not be read. Omitted while the page is loading. */
  unreadableWorksheetId?: string;
}

export function PagePlaceholder({ unreadableWorksheetId }: PagePlaceholderProps): ReactElement {
  const { editorStore } = useStores();
  const { runAction: reloadPage, isRunning } = useAsyncAction(editorStore.getState().selectPage);
  if (unreadableWorksheetId === undefined) {
    return (
      <View style={styles.loading}>
        <Spinner size="large" />
        <AppText color="secondaryLabel">Opening worksheet…</AppText>
      </View>
    );
  }
  return (
    <MessagePanel
      icon={TriangleAlert}
      tone="warning"
      title="Couldn't open this page"
      message="Nothing has been changed or deleted. Try again, or check for an update to Sheetlark."
    >
      <ActionButton label="Try again" isBusy={isRunning} onPress={() => reloadPage(unreadableWorksheetId)} />
    </MessagePanel>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
