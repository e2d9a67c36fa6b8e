import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ItemStatus } from '../../domain/browsing/getItemStatus';
import type { Tone } from '../../theme/tones';

export const STATUS_BADGE_PROPS: Record<ItemStatus['kind'], { tone: Tone; icon?: LucideIcon }> = {
  unreadable: { tone: 'error', icon: CircleAlert },
  recognizing: { tone: 'neutral', icon: ScanText },
  recognitionFailed: { tone: 'warning', icon: TriangleAlert },
  inProgress: { tone: 'info' },
  complete: { tone: 'success', icon: Check },
};
