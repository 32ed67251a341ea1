import type { ViewInstance } from 'react-native';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface ImageSize {
  widthPixels: number;
  heightPixels: number;
}

/** Hands files to the system share dialog. */
export interface Sharing {
  shareTextFile(file: TextFile): Promise<void>;
  /** Captures the view as a PNG of the given size. */
  shareViewImage(view: ViewInstance, size: ImageSize): Promise<void>;
}
