import { useStore } from 'zustand';

import type { ColorKey } from '../../../domain/content/inkColors';
import { useStores } from '../../../hooks/useDependencies';
import type { DrawTool } from '../../../stores/editorStore';

/** The Settings properties in which each tool remembers its options. A tool without its own uses the pen's. */
const SETTING_KEYS = {
  pen: { color: 'lastColor', width: 'lastWidth' },
  highlighter: { color: 'lastHighlighterColor', width: 'lastHighlighterWidth' },
  eraser: { color: 'lastColor', width: 'lastEraserRadius' },
  pan: { color: 'lastColor', width: 'lastWidth' },
} as const;

interface ToolSettings {
  tool: DrawTool;
  isInkTool: boolean;
  color: ColorKey;
  width: number;
  /** Switches to the pen when the current tool has no ink. */
  setColor: (color: ColorKey) => void;
  setWidth: (width: number) => void;
}

export function useToolSettings(): ToolSettings {
  const { editorStore, settingsStore } = useStores();
  const tool = useStore(editorStore, (state) => state.drawTool);
  const keys = SETTING_KEYS[tool];
  const isInkTool = tool === 'pen' || tool === 'highlighter';
  return {
    tool,
    isInkTool,
    color: useStore(settingsStore, (state) => state.settings[keys.color]),
    width: useStore(settingsStore, (state) => state.settings[keys.width]),
    setColor(color) {
      settingsStore.getState().updateSettings({ [keys.color]: color });
      if (!isInkTool) {
        editorStore.getState().setDrawTool('pen');
      }
    },
    setWidth: (width) => settingsStore.getState().updateSettings({ [keys.width]: width }),
  };
}
