import type { LucideIcon } from 'lucide-react-native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Type from 'lucide-react-native/icons/type';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../../hooks/useDependencies';

const MODES = [
  { mode: 'read', label: 'Read', icon: Volume2 },
  { mode: 'text', label: 'Text', icon: Type },
  { mode: 'draw', label: 'Draw', icon: PenLine },
] as const;

interface ModeTab {
  label: string;
  icon: LucideIcon;
  isActive: boolean;
  onPress: () => void;
}

export function useModeTabs(): ModeTab[] {
  const { editorStore } = useStores();
  const { hapticFeedback } = useServices();
  const currentMode = useStore(editorStore, (state) => state.mode);
  return MODES.map(({ mode, label, icon }) => ({
    label,
    icon,
    isActive: mode === currentMode,
    onPress() {
      hapticFeedback.playLightImpact();
      editorStore.getState().setMode(mode);
    },
  }));
}
