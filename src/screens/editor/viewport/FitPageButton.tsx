import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { FloatingBar } from '../../../components/FloatingBar';
import { getFittedZoom } from '../../../domain/viewport/viewportLimits';
import { getZoomPercentage } from '../../../domain/viewport/viewportNavigation';
import { SPACING } from '../../../theme/metrics';
import { useViewport } from './viewportContext';

/** Shows the zoom and returns to the fitted view. It is hidden while the page is fitted. */
export function FitPageButton(): ReactElement | null {
  const { layout, settledTransform, setZoom } = useViewport();
  const zoomPercentage = getZoomPercentage(settledTransform.zoom, layout);
  if (zoomPercentage === 100) {
    return null;
  }
  return (
    <FloatingBar style={[styles.bar, { top: layout.topInset + SPACING.sm }]}>
      <ActionButton
        label={`${zoomPercentage}% · Fit page`}
        accessibilityLabel="Fit page"
        icon={Scan}
        variant="plain"
        shape="pill"
        onPress={() => setZoom(getFittedZoom(layout))}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', right: SPACING.sm, padding: 0 },
});
