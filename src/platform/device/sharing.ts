import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '../sharing';

export const deviceSharing: Sharing = {
  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareViewImage(view, { widthPixels, heightPixels }) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(view, {
      format: 'png',
      fileName: 'offing-',
      width: widthPixels / pixelsPerUnit,
      height: heightPixels / pixelsPerUnit,
    });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
