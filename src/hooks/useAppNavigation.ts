import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { AppRouteParams } from '../navigation/routes';

export function useAppNavigation(): NavigationProp<AppRouteParams> {
  return useNavigation<NavigationProp<AppRouteParams>>();
}
