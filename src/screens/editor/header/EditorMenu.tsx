import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Files from 'lucide-react-native/icons/files';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';

import { useCurrentContent } from '../../../hooks/useCurrentPage';
import { useServices, useStores } from '../../../hooks/useDependencies';
import type { MenuAction } from '../../../services/pullDownMenu';
import { HeaderMenu } from '../../HeaderMenu';
import type { EditorModalName } from '../EditorModal';
import { useViewport } from '../viewport/viewportContext';

const ZOOM_STEP_FACTOR = 2;

interface EditorMenuProps {
  isPageStripOpen: boolean;
  onTogglePageStrip: () => void;
  onOpenModal: (modalName: EditorModalName) => void;
}

export function EditorMenu({
  isPageStripOpen,
  onTogglePageStrip,
  onOpenModal,
}: EditorMenuProps): ReactElement {
  const { editorStore } = useStores();
  const { notifier } = useServices();
  const { settledTransform, setZoom } = useViewport();
  const hasStrokes = useCurrentContent((content) => content.strokes.length > 0);

  function handleClearDrawings(): void {
    editorStore.getState().applyEdit((content) => ({ ...content, strokes: [] }));
    notifier.displayToast({
      kind: 'info',
      title: 'Drawings cleared',
      detail: 'Tap Undo to bring them back.',
    });
  }

  const actions: MenuAction[] = [
    { title: 'Rename', icon: Pencil, systemImageName: 'pencil', onSelect: () => onOpenModal('rename') },
    {
      title: 'Move to folder',
      icon: FolderInput,
      systemImageName: 'folder',
      onSelect: () => onOpenModal('move'),
    },
    {
      title: isPageStripOpen ? 'Hide pages' : 'Add or edit pages',
      icon: Files,
      systemImageName: 'doc.on.doc',
      onSelect: onTogglePageStrip,
    },
    {
      title: 'Zoom in',
      icon: ZoomIn,
      systemImageName: 'plus.magnifyingglass',
      onSelect: () => setZoom(settledTransform.zoom * ZOOM_STEP_FACTOR),
    },
    {
      title: 'Zoom out',
      icon: ZoomOut,
      systemImageName: 'minus.magnifyingglass',
      onSelect: () => setZoom(settledTransform.zoom / ZOOM_STEP_FACTOR),
    },
  ];
  if (hasStrokes) {
    actions.push({
      title: 'Clear drawings',
      icon: Eraser,
      systemImageName: 'eraser',
      isDestructive: true,
      onSelect: handleClearDrawings,
    });
  }
  return <HeaderMenu label="More" icon={Ellipsis} actions={actions} />;
}
