import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PageDestination } from '../domain/capture/types';
import type { PickedFile } from '../services/filePicker';

export type AppRouteParams = {
  Library: undefined;
  /** `collectionId` is a folder id, "all" or "unfiled". */
  Folder: { collectionId: string };
  /** With `photoUris`, Capture opens on the review of those images instead of the camera. */
  Capture: { destination: PageDestination; photoUris?: string[] };
  PdfImport: { destination: PageDestination; file: PickedFile };
  /** `worksheetId` selects the page; the default is the first. */
  Editor: { itemId: string; worksheetId?: string };
  Preferences: undefined;
  StorageUsage: undefined;
  Privacy: undefined;
  AppInfo: undefined;
};

export type ScreenProps<RouteName extends keyof AppRouteParams> = NativeStackScreenProps<
  AppRouteParams,
  RouteName
>;
