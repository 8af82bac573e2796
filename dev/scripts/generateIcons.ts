import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { BRAND_MARK } from '@/constants/brandMark';
import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import initializeCanvasKit, { type Canvas, type CanvasKit, type Paint } from 'canvaskit-wasm';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets');
const VIEW_BOX_SIZE = 100;
/** Android displays the central 72 dp of an adaptive icon's 108 dp, often masked to a circle. */
const ADAPTIVE_MARK_SCALE = 0.56;

interface IconOptions {
  sizePx: number;
  /** Omitted for a transparent background. */
  tile?: { color: string; cornerRadius: number };
  markScale?: number;
  isMonochrome?: boolean;
}

const { trackerAccent, trackerBackground, trackerText } = LIGHT_THEME.colors;
const TILE = { color: trackerBackground, cornerRadius: BRAND_MARK.cornerRadius };

const ICONS: Record<string, IconOptions> = {
  // iOS applies its own corner mask.
  icon: { sizePx: 1024, tile: { ...TILE, cornerRadius: 0 }, markScale: 0.9 },
  'adaptive-icon-foreground': { sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE },
  'adaptive-icon-monochrome': { sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE, isMonochrome: true },
  'splash-icon': { sizePx: 1024, tile: TILE },
  'splash-icon-dark': {
    sizePx: 1024,
    tile: { ...TILE, color: DARK_THEME.colors.trackerBackground },
  },
  'notification-icon': { sizePx: 96, markScale: 1.3, isMonochrome: true },
  favicon: { sizePx: 96, tile: TILE },
};

function createPaint(canvasKit: CanvasKit, color: string): Paint {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(color));
  return paint;
}

function drawMark(canvasKit: CanvasKit, canvas: Canvas, dotColor: string): void {
  const path = canvasKit.Path.MakeFromSVGString(BRAND_MARK.path);
  if (!path) throw new Error(`BRAND_MARK.path is not an SVG path: ${BRAND_MARK.path}`);
  const strokePaint = createPaint(canvasKit, trackerText);
  strokePaint.setStyle(canvasKit.PaintStyle.Stroke);
  strokePaint.setStrokeWidth(BRAND_MARK.strokeWidth);
  strokePaint.setStrokeCap(canvasKit.StrokeCap.Round);
  strokePaint.setStrokeJoin(canvasKit.StrokeJoin.Round);
  canvas.drawPath(path, strokePaint);

  const { cx, cy, r } = BRAND_MARK.dot;
  canvas.drawCircle(cx, cy, r, createPaint(canvasKit, dotColor));
}

function renderPng(canvasKit: CanvasKit, options: IconOptions): Uint8Array {
  const { sizePx, tile, markScale = 1, isMonochrome = false } = options;
  const surface = canvasKit.MakeSurface(sizePx, sizePx);
  if (!surface) throw new Error(`Cannot create a surface for sizePx ${sizePx}`);
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.TRANSPARENT);
  canvas.scale(sizePx / VIEW_BOX_SIZE, sizePx / VIEW_BOX_SIZE);

  if (tile) {
    const bounds = canvasKit.XYWHRect(0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE);
    const shape = canvasKit.RRectXY(bounds, tile.cornerRadius, tile.cornerRadius);
    canvas.drawRRect(shape, createPaint(canvasKit, tile.color));
  }
  const markOffset = (VIEW_BOX_SIZE * (1 - markScale)) / 2;
  canvas.translate(markOffset, markOffset);
  canvas.scale(markScale, markScale);
  drawMark(canvasKit, canvas, isMonochrome ? trackerText : trackerAccent);

  const bytes = surface.makeImageSnapshot().encodeToBytes();
  if (!bytes) throw new Error(`Cannot encode a PNG for sizePx ${sizePx}`);
  return bytes;
}

async function generateIcons(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, options] of Object.entries(ICONS)) {
    writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), renderPng(canvasKit, options));
    console.log(`Wrote assets/${name}.png`);
  }
}

void generateIcons();
