import { point, type Point } from 'leaflet';

import { createRandomSource, type RandomSource } from '@/dev/browser/map/random';

// The street pattern is a distorted lattice of main roads. Each lattice cell is a district with a street
// grid of its own. Lengths are in pattern units of about one metre.

const DISTRICT_SIZE = 900;
const HIGHWAY_INTERVAL = 4;
const GRID_SIZE = 1.7 * DISTRICT_SIZE;
const COLLECTOR_DEPTH = 3;

export interface District {
  outline: Path2D;
  /** The district's north and west edges; its neighbours hold the other two. */
  mainRoads: { path: Path2D; isHighway: boolean }[];
  /** Maps the coordinates of `grid` to pattern coordinates. */
  center: Point;
  angle: number;
  grid: StreetGrid;
}

interface StreetGrid {
  collectors: Path2D;
  streets: Path2D;
  parks: Path2D;
  builtBlocks: Path2D;
}

interface Block {
  x: number;
  y: number;
  width: number;
  height: number;
}

function getJunction({ x: column, y: row }: Point): Point {
  const getRandom = createRandomSource(column, row, 1);
  return point(
    column + 0.42 * (getRandom() - 0.5) + 0.3 * Math.sin(row * 0.7 + column * 0.3),
    row + 0.42 * (getRandom() - 0.5) + 0.3 * Math.sin(column * 0.6 - row * 0.35),
  ).multiplyBy(DISTRICT_SIZE);
}

/** Appends the cardinal spline between two adjacent lattice indexes to `path`. */
function traceRoad(path: Path2D, fromIndex: Point, toIndex: Point): Path2D {
  const step = toIndex.subtract(fromIndex);
  const start = getJunction(fromIndex);
  const end = getJunction(toIndex);
  const startControl = start.add(end.subtract(getJunction(fromIndex.subtract(step))).divideBy(9));
  const endControl = end.subtract(getJunction(toIndex.add(step)).subtract(start).divideBy(9));
  path.lineTo(start.x, start.y);
  path.bezierCurveTo(startControl.x, startControl.y, endControl.x, endControl.y, end.x, end.y);
  return path;
}

/** Splits `block` recursively with streets until its parts are the size of city blocks. */
function subdivideBlock(grid: StreetGrid, block: Block, depth: number, getRandom: RandomSource): void {
  const { x, y, width, height } = block;
  const area = width * height;
  if (area < 60_000 && getRandom() < 0.015) {
    grid.parks.rect(x, y, width, height);
    return;
  }
  if (area < 9000 + 9000 * getRandom()) {
    if (getRandom() < 0.3) grid.builtBlocks.roundRect(x + 11, y + 11, width - 22, height - 22, 3);
    return;
  }

  const path = depth < COLLECTOR_DEPTH ? grid.collectors : grid.streets;
  const ratio = 0.36 + 0.28 * getRandom();
  if (width > height * (0.7 + 1.2 * getRandom())) {
    const splitWidth = width * ratio;
    path.moveTo(x + splitWidth, y);
    path.lineTo(x + splitWidth, y + height);
    subdivideBlock(grid, { ...block, width: splitWidth }, depth + 1, getRandom);
    subdivideBlock(grid, { ...block, x: x + splitWidth, width: width - splitWidth }, depth + 1, getRandom);
  } else {
    const splitHeight = height * ratio;
    path.moveTo(x, y + splitHeight);
    path.lineTo(x + width, y + splitHeight);
    subdivideBlock(grid, { ...block, height: splitHeight }, depth + 1, getRandom);
    subdivideBlock(
      grid,
      { ...block, y: y + splitHeight, height: height - splitHeight },
      depth + 1,
      getRandom,
    );
  }
}

function createDistrict(column: number, row: number): District {
  const getRandom = createRandomSource(column, row, 2);
  const northWest = point(column, row);
  const northEast = point(column + 1, row);
  const southEast = point(column + 1, row + 1);
  const southWest = point(column, row + 1);

  const outline = new Path2D();
  traceRoad(outline, northWest, northEast);
  traceRoad(outline, northEast, southEast);
  traceRoad(outline, southEast, southWest);
  traceRoad(outline, southWest, northWest);

  const grid = {
    collectors: new Path2D(),
    streets: new Path2D(),
    parks: new Path2D(),
    builtBlocks: new Path2D(),
  };
  subdivideBlock(
    grid,
    { x: -GRID_SIZE / 2, y: -GRID_SIZE / 2, width: GRID_SIZE, height: GRID_SIZE },
    0,
    getRandom,
  );

  const northEdge = getJunction(northEast).subtract(getJunction(northWest));
  return {
    outline,
    mainRoads: [
      { path: traceRoad(new Path2D(), northWest, northEast), isHighway: row % HIGHWAY_INTERVAL === 0 },
      { path: traceRoad(new Path2D(), northWest, southWest), isHighway: column % HIGHWAY_INTERVAL === 0 },
    ],
    center: getJunction(northWest).add(getJunction(southEast)).divideBy(2),
    angle: Math.atan2(northEdge.y, northEdge.x) + (getRandom() < 0.5 ? 0 : Math.PI / 2),
    grid,
  };
}

const districtCache = new Map<string, District>();

/** Returns every district that can reach into the circle of `radius` around `center`. */
export function listDistricts(center: Point, radius: number): District[] {
  const searchRadius = radius / DISTRICT_SIZE + 1.3;
  const centerIndex = center.divideBy(DISTRICT_SIZE).subtract([0.5, 0.5]);
  const districts: District[] = [];
  for (let row = Math.ceil(centerIndex.y - searchRadius); row <= centerIndex.y + searchRadius; row += 1) {
    for (
      let column = Math.ceil(centerIndex.x - searchRadius);
      column <= centerIndex.x + searchRadius;
      column += 1
    ) {
      if (centerIndex.distanceTo([column, row]) > searchRadius) continue;
      const key = `${column},${row}`;
      const district = districtCache.get(key) ?? createDistrict(column, row);
      districtCache.set(key, district);
      districts.push(district);
    }
  }
  return districts;
}
