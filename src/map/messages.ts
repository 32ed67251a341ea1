/** The JSON messages between the app and the map page. The app owns all state; the page draws it. */
import type { TextureLayout } from '@/api/types';
import type { BoundingBox, Coordinates } from '@/geo/coordinates';
import type { ColorScheme } from '@/ui/palette';

export interface Camera extends Coordinates {
  zoom: number;
}

/** The heights, in points, of the strips that controls and sheets cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface DataTexture {
  pngBase64: string;
  layout: TextureLayout;
}

export interface ModelTextures {
  /** Identifies the model step; the page skips decoding the id that it already shows. */
  id: string;
  height: DataTexture;
  wind: DataTexture;
}

export interface BuoyMarker extends Coordinates {
  id: string;
  heightMeters: number | null;
  /** The height in the user's unit, such as "1.8 m". */
  label: string;
  isStale: boolean;
}

export interface ReportMarker extends Coordinates {
  id: string;
  /** 0 when posted, 1 at expiry. */
  ageFraction: number;
}

export type MapSelection =
  | { kind: 'spot'; point: Coordinates; modelPoint: Coordinates | null }
  | { kind: 'buoy'; id: string }
  | { kind: 'report'; point: Coordinates };

export type WindMode = 'off' | 'particles' | 'arrows';

/** Everything that the page draws. */
export interface MapScene {
  colorScheme: ColorScheme;
  /** Camera moves are instant and steps do not cross-fade. */
  isMotionReduced: boolean;
  /** The wind stands still: the app is in the background or a route covers most of the map. */
  isPaused: boolean;
  insets: MapInsets;
  textures: ModelTextures | null;
  windMode: WindMode;
  buoys: BuoyMarker[];
  /** Newest first. */
  reports: ReportMarker[];
  selection: MapSelection | null;
}

export interface SnapshotRequest {
  camera: Camera;
  /** The step to draw, which need not be the one on the visible map. */
  textures: ModelTextures;
  colorScheme: ColorScheme;
  /** CSS pixels; the image has `pixelRatio` times as many. */
  width: number;
  height: number;
  pixelRatio: number;
  /** The camera centres on the area above this strip. */
  bottomInset: number;
  marker: Coordinates | null;
}

export interface TextureSample {
  /** The texel that supplied the height. */
  point: Coordinates;
  hs: number;
  wind: { speed: number; direction: number } | null;
}

/** Requests that the page answers with a `reply` or a `replyError`. */
export interface PageRequests {
  /** Renders a JPEG data URL with wind, without buoys or reports. The visible map does not move. */
  snapshot: { input: SnapshotRequest; output: string };
  /** Reads the nearest texel with data within 35 km from the current textures. */
  sampleTextures: { input: Coordinates; output: TextureSample | null };
}

export type PageRequestMessage = {
  [Name in keyof PageRequests]: {
    type: 'request';
    requestId: number;
    name: Name;
    input: PageRequests[Name]['input'];
  };
}[keyof PageRequests];

export type AppMessage =
  /** The answer to `ready`; the page creates the map. */
  | { type: 'start'; camera: Camera; scene: MapScene }
  | { type: 'updateScene'; changes: Partial<MapScene> }
  /** Centres the point between the insets. */
  | { type: 'moveCamera'; point: Coordinates; zoom: number }
  /** Pans only when the insets or the screen edge hide the point. */
  | { type: 'revealPoint'; point: Coordinates }
  | { type: 'basemapBytes'; requestId: number; base64: string }
  | { type: 'basemapError'; requestId: number; message: string }
  | PageRequestMessage;

export type PageMessage =
  | { type: 'ready' }
  | { type: 'webglUnavailable' }
  /** The WebGL context is lost for good; the app reloads the page. */
  | { type: 'contextLost' }
  | { type: 'readBasemap'; requestId: number; offset: number; length: number }
  /** The first frame with these textures is on screen. */
  | { type: 'texturesDrawn'; id: string }
  | { type: 'texturesInvalid'; id: string }
  /** Sent when the map has loaded its style, and at the end of every move. */
  | { type: 'cameraChanged'; camera: Camera; bounds: BoundingBox }
  | { type: 'pointTapped'; point: Coordinates }
  | { type: 'buoyTapped'; id: string }
  /** The reports of the tapped blob, newest first. */
  | { type: 'reportsTapped'; ids: string[] }
  | { type: 'reply'; requestId: number; output: PageRequests[keyof PageRequests]['output'] }
  | { type: 'replyError'; requestId: number; message: string };
