import { GridLayer, point, type Coords } from 'leaflet';

import type { MapColors } from '@/constants/theme';
import { listDistricts, type District } from '@/dev/browser/map/districts';
import { createAreaOutlines, PATTERN_ORIGIN, PATTERN_ZOOM } from '@/dev/browser/map/landscape';

const TILE_SIZE = 256;

/** Each canvas overlaps its neighbours by one pixel, which hides the seams at fractional zoom levels. */
const CANVAS_SIZE = TILE_SIZE + 1;
const LATTICE_ANGLE_DEGREES = 19;

/** Below this zoom level the lattice is enlarged, which bounds the number of districts on a tile. */
const MIN_LATTICE_ZOOM = 13;
const MIN_STREET_ZOOM = 14;
const MIN_BLOCK_ZOOM = 15;

interface Painter {
  context: CanvasRenderingContext2D;
  colors: MapColors;
  zoom: number;
  /** The length of one pixel in the context's units. */
  pixelSize: number;
}

function strokePath({ context, pixelSize }: Painter, path: Path2D, color: string, widthPx: number): void {
  context.strokeStyle = color;
  context.lineWidth = widthPx * pixelSize;
  context.stroke(path);
}

function fillPath({ context }: Painter, path: Path2D, color: string): void {
  context.fillStyle = color;
  context.fill(path);
}

/** Returns the width in pixels of a side street. */
function getStreetWidth(zoom: number): number {
  return 0.62 * 1.7 ** Math.max(0, zoom - MIN_LATTICE_ZOOM);
}

function drawStreetGrid(painter: Painter, { outline, center, angle, grid }: District): void {
  const { context, colors, zoom } = painter;
  const streetWidth = getStreetWidth(zoom);
  context.save();
  context.clip(outline);
  context.translate(center.x, center.y);
  context.rotate(angle);
  fillPath(painter, grid.parks, colors.park);
  if (zoom >= MIN_BLOCK_ZOOM) fillPath(painter, grid.builtBlocks, colors.building);
  if (zoom >= MIN_STREET_ZOOM) strokePath(painter, grid.streets, colors.road, streetWidth);
  strokePath(painter, grid.collectors, colors.road, 1.7 * streetWidth);
  context.restore();
}

function drawMainRoads(painter: Painter, districts: District[]): void {
  const { colors, zoom } = painter;
  const roadWidth = 0.6 + 2.7 * getStreetWidth(zoom);
  const roads = districts.flatMap(({ mainRoads }) => mainRoads);
  for (const isHighway of [false, true]) {
    const path = new Path2D();
    for (const road of roads) if (road.isHighway === isHighway) path.addPath(road.path);
    const width = isHighway ? 1.35 * roadWidth : roadWidth;
    strokePath(painter, path, colors.roadOutline, width + 1.5);
    strokePath(painter, path, isHighway ? colors.highway : colors.road, width);
  }
}

/** Draws generated streets, with the bundled lakes and parks at their real positions. It fetches nothing. */
export class StreetLayer extends GridLayer {
  private readonly colors: MapColors;
  private readonly parks = createAreaOutlines('park');
  private readonly lakes = createAreaOutlines('lake');

  constructor(colors: MapColors) {
    super({ tileSize: TILE_SIZE, updateWhenIdle: false, updateWhenZooming: false });
    this.colors = colors;
  }

  protected override createTile(coords: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const resolution = Math.ceil(window.devicePixelRatio);
    canvas.width = canvas.height = CANVAS_SIZE * resolution;
    canvas.style.width = canvas.style.height = `${CANVAS_SIZE}px`;
    const context = canvas.getContext('2d', { alpha: false });
    if (!context) throw new Error('The browser returned no 2D context for a map tile');
    context.scale(resolution, resolution);
    this.drawTile(context, coords);

    const tile = document.createElement('div');
    tile.append(canvas);
    return tile;
  }

  private drawTile(context: CanvasRenderingContext2D, { x, y, z: zoom }: Coords): void {
    const { colors } = this;
    const pixelSize = 2 ** (PATTERN_ZOOM - zoom);
    const centerPx = point(x + 0.5, y + 0.5)
      .multiplyBy(TILE_SIZE)
      .subtract(PATTERN_ORIGIN.divideBy(pixelSize));
    context.fillStyle = colors.land;
    context.fillRect(0, 0, CANVAS_SIZE, CANVAS_SIZE);
    context.translate(TILE_SIZE / 2 - centerPx.x, TILE_SIZE / 2 - centerPx.y);

    const latticePixelSize = 2 ** (PATTERN_ZOOM - Math.max(zoom, MIN_LATTICE_ZOOM));
    const latticeMatrix = new DOMMatrix().scale(1 / latticePixelSize).rotate(LATTICE_ANGLE_DEGREES);
    const latticeCenter = latticeMatrix.inverse().transformPoint(centerPx);
    const districts = listDistricts(
      point(latticeCenter.x, latticeCenter.y),
      Math.SQRT1_2 * TILE_SIZE * latticePixelSize,
    );
    const latticePainter = { context, colors, zoom, pixelSize: latticePixelSize };
    context.save();
    context.setTransform(context.getTransform().multiply(latticeMatrix));
    for (const district of districts) drawStreetGrid(latticePainter, district);
    drawMainRoads(latticePainter, districts);
    context.restore();

    const painter = { context, colors, zoom, pixelSize };
    context.scale(1 / pixelSize, 1 / pixelSize);
    for (const [outlines, color] of [
      [this.parks, colors.park],
      [this.lakes, colors.water],
    ] as const) {
      strokePath(painter, outlines, colors.road, 4 * getStreetWidth(zoom));
      fillPath(painter, outlines, color);
    }
  }
}
