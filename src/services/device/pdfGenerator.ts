import { Asset } from 'expo-asset';
import { printToFileAsync } from 'expo-print';

import { FONT_ASSETS } from '../../theme/fontAssets';
import { FONT_FAMILY } from '../../theme/typography';
import type { PdfGenerator } from '../pdfGenerator';

export function createDevicePdfGenerator(): PdfGenerator {
  return {
    async getFontUri() {
      // In a release build this copies the font out of the app package; it makes no request.
      const { localUri } = await Asset.fromModule(FONT_ASSETS[FONT_FAMILY.regular]).downloadAsync();
      if (localUri === null) {
        throw new Error(`Asset ${FONT_FAMILY.regular} has no localUri after downloadAsync`);
      }
      return localUri;
    },
    async printHtml(html, { width, height }) {
      // Without textZoom, Android scales the text by the system font size.
      const { uri, numberOfPages } = await printToFileAsync({ html, width, height, textZoom: 100 });
      return { uri, pageCount: numberOfPages };
    },
  };
}
