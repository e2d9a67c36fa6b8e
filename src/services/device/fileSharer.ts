import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { FileSharer } from '../fileSharer';

export function createDeviceFileSharer(): FileSharer {
  return {
    shareFile({ uri, fileName, mimeType }) {
      // An iPad shows the share sheet as a popover that points at `anchor`; sheets are centred there.
      const { width, height } = Dimensions.get('window');
      return shareAsync(uri, { mimeType, dialogTitle: fileName, anchor: { x: width / 2, y: height / 2 } });
    },
  };
}
