import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '@/platform/sharing';

function downloadFile(name: string, url: string): void {
  Object.assign(document.createElement('a'), { download: name, href: url }).click();
}

/** Downloads what a phone would hand to its share dialog. */
export const previewSharing: Sharing = {
  async shareTextFile({ name, mimeType, text }) {
    downloadFile(name, URL.createObjectURL(new Blob([text], { type: mimeType })));
  },

  async shareViewImage(view, { widthPixels, heightPixels }) {
    const options = {
      format: 'png',
      result: 'data-uri',
      width: widthPixels,
      height: heightPixels,
    } as const;
    downloadFile('offing.png', await captureRef(view, options));
  },
};
