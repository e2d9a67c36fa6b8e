import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '../components/ActionButton';
import { MessagePanel } from '../components/MessagePanel';
import { usePalette } from '../theme/paletteContext';

interface UnexpectedErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

interface UnexpectedErrorBoundaryState {
  hasError: boolean;
}

function UnexpectedErrorScreen({ onReset }: { onReset: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.screenBackground }]}>
      <MessagePanel
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        message="Your work is still here. Go back to the Library and open your worksheet again."
      >
        <ActionButton label="Back to Library" icon={LayoutGrid} shape="large" onPress={onReset} />
      </MessagePanel>
    </SafeAreaView>
  );
}

/** Catches a render error. The stores are outside the React tree, so unsaved edits survive it. */
export class UnexpectedErrorBoundary extends Component<
  UnexpectedErrorBoundaryProps,
  UnexpectedErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): UnexpectedErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <UnexpectedErrorScreen onReset={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
