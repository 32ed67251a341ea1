import { PixelRatio } from 'react-native';

import type { ImageSize } from '@/platform/sharing';

export const CARD_SIZE: ImageSize = { widthPixels: 1080, heightPixels: 1350 };

/** A card is dark in both colour schemes. */
export const CARD_COLORS = {
  panel: '#071733',
  loadingMap: '#12428A',
  text: '#FFFFFF',
  secondaryText: '#A9BAD3',
};

/**
 * Converts a length on the image to points. The card's view has one screen pixel for each pixel
 * of the image, so a capture is sharp at any screen density. Only the preview is scaled.
 */
export function toPoints(pixelCount: number): number {
  return pixelCount / PixelRatio.get();
}
