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
    // A phone captures a view without its ancestors' transforms; html2canvas would apply them.
    const copy = document.body.appendChild(
      (view as unknown as HTMLElement).cloneNode(true) as HTMLElement,
    );
    try {
      downloadFile('offing.png', await captureRef(copy as unknown as typeof view, options));
    } finally {
      copy.remove();
    }
  },
};
