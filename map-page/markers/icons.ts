import { palettes, type ColorScheme } from '@/ui/palette';

import { FONT_FAMILIES } from '../fonts';

export type BuoyState = 'live' | 'stale' | 'selected';

export type Icon =
  | { kind: 'place'; colorScheme: ColorScheme }
  | { kind: 'buoyDot'; state: BuoyState }
  | {
      kind: 'buoyCapsule';
      colorScheme: ColorScheme;
      state: BuoyState;
      label: string;
      color: string;
    }
  | { kind: 'reportCount'; count: number; hasCore: boolean }
  | { kind: 'spacer' }
  | { kind: 'spot' }
  | { kind: 'modelPoint' };

type Context = OffscreenCanvasRenderingContext2D;

export const SPACER_SIZE = 12;

const INK = palettes.light.text;
const WHITE = '#FFFFFF';
const STALE_COLOR = '#A9B4C2';
const SHADOW_COLOR = 'rgba(6, 18, 36, 0.35)';
const SHADOW_MARGIN = 4;
const CAPSULE_HEIGHT = 26;
const LABEL_FONT = `600 13px ${FONT_FAMILIES.join(',')}`;

/** An icon's id is its description, so the map can ask for any icon that it lacks. */
export const getIconId = (icon: Icon): string => JSON.stringify(icon);

export function drawIcon(iconId: string, pixelRatio: number): ImageData {
  const icon: Icon = JSON.parse(iconId);
  const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
  /** Sizes the canvas, in CSS pixels, and moves the origin to its centre. */
  const setSize = (width: number, height = width) => {
    const { canvas } = context;
    canvas.width = Math.ceil(width * pixelRatio);
    canvas.height = Math.ceil(height * pixelRatio);
    context.setTransform(pixelRatio, 0, 0, pixelRatio, canvas.width / 2, canvas.height / 2);
  };

  switch (icon.kind) {
    case 'place':
      setSize(8);
      fillCircle(context, 3.4, palettes[icon.colorScheme].mapLand);
      fillCircle(context, 2.2, palettes[icon.colorScheme].mapLabel);
      break;
    case 'buoyDot':
      setSize(10);
      fillCircle(context, 4.6, 'rgba(8, 24, 48, 0.7)');
      fillCircle(context, 3.3, icon.state === 'stale' ? STALE_COLOR : WHITE);
      break;
    case 'buoyCapsule': {
      context.font = LABEL_FONT;
      const width = Math.ceil(context.measureText(icon.label).width) + 34;
      setSize(width + 2 * SHADOW_MARGIN, CAPSULE_HEIGHT + 2 * SHADOW_MARGIN);
      drawCapsule(context, icon, width);
      break;
    }
    case 'reportCount':
      setSize(24);
      if (icon.count > 1) drawReportCount(context, icon.count);
      else if (icon.hasCore) drawReportCore(context);
      break;
    case 'spacer':
      setSize(SPACER_SIZE);
      break;
    case 'spot':
      setSize(40);
      fillCircle(context, 20, 'rgba(255, 255, 255, 0.3)');
      drawWithShadow(context, () => fillCircle(context, 10, WHITE));
      fillCircle(context, 6.5, INK);
      break;
    case 'modelPoint':
      setSize(20);
      drawWithShadow(context, () => fillCircle(context, 6, WHITE));
      fillCircle(context, 2.5, INK);
      break;
  }
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

function drawCapsule(context: Context, icon: Icon & { kind: 'buoyCapsule' }, width: number): void {
  const palette = palettes[icon.colorScheme];
  const style = {
    live: { fill: palette.card, border: palette.floatingBorder, text: palette.text },
    stale: {
      fill: palette.controlFill,
      border: palette.floatingBorder,
      text: palette.secondaryText,
    },
    selected: { fill: palettes.light.accent, border: WHITE, text: WHITE },
  }[icon.state];

  context.roundRect(-width / 2, -CAPSULE_HEIGHT / 2, width, CAPSULE_HEIGHT, CAPSULE_HEIGHT / 2);
  context.fillStyle = style.fill;
  drawWithShadow(context, () => context.fill());
  context.strokeStyle = style.border;
  context.lineWidth = icon.state === 'selected' ? 2 : 1;
  context.stroke();

  context.translate(13 - width / 2, 0);
  // The ring separates the darkest colours of the scale from a dark capsule.
  fillCircle(context, 5.5, icon.state === 'stale' ? style.fill : WHITE);
  fillCircle(context, 4.5, icon.state === 'stale' ? STALE_COLOR : icon.color);
  context.font = LABEL_FONT;
  context.fillStyle = style.text;
  context.fillText(icon.label, 10, 4.7);
}

function drawReportCount(context: Context, count: number): void {
  fillCircle(context, 11, WHITE);
  fillCircle(context, 9.5, palettes.light.report);
  context.font = `700 ${count > 99 ? 9 : 12}px ${FONT_FAMILIES.join(',')}`;
  context.textAlign = 'center';
  context.fillStyle = WHITE;
  const label = count > 99 ? '99+' : String(count);
  context.fillText(label, 0, context.measureText(label).actualBoundingBoxAscent / 2);
}

function drawReportCore(context: Context): void {
  fillCircle(context, 5.5, WHITE);
  fillCircle(context, 4, palettes.light.report);
}

function fillCircle(context: Context, radius: number, color: string): void {
  context.beginPath();
  context.arc(0, 0, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

function drawWithShadow(context: Context, draw: () => void): void {
  // Shadow lengths ignore the canvas transform.
  const pixelRatio = context.getTransform().a;
  context.save();
  context.shadowColor = SHADOW_COLOR;
  context.shadowBlur = 3 * pixelRatio;
  context.shadowOffsetY = pixelRatio;
  draw();
  context.restore();
}
