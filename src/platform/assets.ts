export type AssetName = 'basemap' | 'mapPage' | 'places' | 'seaNames' | 'tideStations';

/** Reads the data files that ship with the app. */
export interface AssetReader {
  readBytes(name: AssetName): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(name: AssetName, offset: number, length: number): Promise<Uint8Array>;
}
