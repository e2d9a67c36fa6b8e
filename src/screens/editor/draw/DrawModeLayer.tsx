import type { ReactElement } from 'react';

import { useCurrentWorksheet } from '../../../hooks/useCurrentPage';
import { PageSurface } from '../viewport/PageSurface';
import { EraserSurface } from './EraserSurface';
import { InkSurface } from './InkSurface';
import { useToolSettings } from './useToolSettings';

export function DrawModeLayer(): ReactElement {
  const { tool, color, width } = useToolSettings();
  // As a key, it ends a gesture when the page changes, so that the gesture cannot edit the next page.
  const worksheetId = useCurrentWorksheet().id;
  if (tool === 'pan') {
    return <PageSurface />;
  }
  if (tool === 'eraser') {
    return <EraserSurface key={worksheetId} radius={width} />;
  }
  return <InkSurface key={worksheetId} brush={{ tool, color, width }} />;
}
