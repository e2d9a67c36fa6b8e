import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PickedFile } from '../services/filePicker';

/** Where new pages are saved: as a new item in a folder (null for Unfiled), or at the end of an item. */
export type PageDestination = { folderId: string | null } | { itemId: string };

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
