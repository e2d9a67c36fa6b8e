import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { PageDestination } from '../../domain/capture/types';
import type { AppRouteParams } from '../../navigation/routes';
import type { SavedPageIds } from '../../stores/importing/saveStagedPages';

/** Leaves the current screen for the Editor, which is already below it when pages were added to an item. */
export function showSavedPages(
  navigation: Pick<NativeStackNavigationProp<AppRouteParams>, 'popTo' | 'replace'>,
  destination: PageDestination,
  savedPageIds: SavedPageIds,
): void {
  if ('itemId' in destination) {
    navigation.popTo('Editor', savedPageIds);
  } else {
    navigation.replace('Editor', savedPageIds);
  }
}
