import type {MapCamera, MapCircle} from '../../../src/services/map';
import {
  calculateMetersPerPoint,
  type Coordinates,
} from '../../../src/utils/geo';
import {getScreenOffset} from './projection';

const PALETTES = {
  dark: {
    land: '#0E121A',
    street: '#1A202C',
    road: '#262E3F',
    park: '#10241C',
    water: '#0B1F3A',
  },
  light: {
    land: '#E6EAF0',
    street: '#F7F9FC',
    road: '#FFFFFF',
    park: '#CBE5CF',
    water: '#B5D1F3',
  },
};

const GRID_ROTATION_RAD = (-18 * Math.PI) / 180;
const BLOCK_SIZE_M = 85;
/** Each class of road is this many times sparser than the one below it. */
const ROAD_CLASS_RATIO = 4;
const MIN_BLOCK_SIZE_PT = 12;
const RIVER_OFFSET_M = 310;
const RIVER_SPACING_M = 5200;
const RIVER_WIDTH_M = 130;

/** The visible square, in meters along the street grid's axes. */
type Extent = {x: number; y: number; radius: number; metersPerPoint: number};

/** A stable pseudo-random number in [0, 1) for a grid cell. */
function hashCell(column: number, row: number): number {
  const value = Math.sin(column * 127.1 + row * 311.7 + 5.1) * 43758.5453;
  return value - Math.floor(value);
}

function listCellIndexes(center: number, radius: number, cellSize: number) {
  const firstIndex = Math.floor((center - radius) / cellSize) - 1;
  const cellCount = Math.ceil((2 * radius) / cellSize) + 3;
  return Array.from({length: cellCount}, (_, index) => firstIndex + index);
}

/** Grid lines are unevenly spaced, so that blocks differ in size. */
function getLinePosition(index: number, cellSize: number): number {
  return (index + 0.3 + hashCell(index, 0.5) * 0.4) * cellSize;
}

function forEachCell(
  extent: Extent,
  cellSize: number,
  drawCell: (cell: DOMRect, random: number) => void,
) {
  for (const column of listCellIndexes(extent.x, extent.radius, cellSize)) {
    for (const row of listCellIndexes(extent.y, extent.radius, cellSize)) {
      const left = getLinePosition(column, cellSize);
      const top = getLinePosition(row, cellSize);
      const right = getLinePosition(column + 1, cellSize);
      const bottom = getLinePosition(row + 1, cellSize);
      drawCell(
        new DOMRect(left, top, right - left, bottom - top),
        hashCell(column, row),
      );
    }
  }
}

function strokeGrid(
  context: CanvasRenderingContext2D,
  extent: Extent,
  grid: {cellSize: number; color: string; widthPt: number; gapRatio: number},
) {
  context.beginPath();
  forEachCell(extent, grid.cellSize, (cell, random) => {
    if (random >= grid.gapRatio) {
      context.moveTo(cell.left, cell.top);
      context.lineTo(cell.right, cell.top);
    }
    if (random <= 1 - grid.gapRatio) {
      context.moveTo(cell.left, cell.top);
      context.lineTo(cell.left, cell.bottom);
    }
  });
  context.strokeStyle = grid.color;
  context.lineWidth = grid.widthPt * extent.metersPerPoint;
  context.stroke();
}

function fillParks(
  context: CanvasRenderingContext2D,
  extent: Extent,
  cellSize: number,
) {
  context.beginPath();
  forEachCell(extent, cellSize, (cell, random) => {
    if (random < 0.07) {
      context.roundRect(cell.x, cell.y, cell.width, cell.height, cellSize / 9);
    }
  });
  context.fill();
}

function strokeRivers(context: CanvasRenderingContext2D, extent: Extent) {
  const stepM = 4 * extent.metersPerPoint;
  context.beginPath();
  for (const row of listCellIndexes(extent.y, extent.radius, RIVER_SPACING_M)) {
    listCellIndexes(extent.x, extent.radius, stepM).forEach((column, index) => {
      const x = column * stepM;
      const y =
        row * RIVER_SPACING_M +
        RIVER_OFFSET_M +
        55 * Math.sin(x / 150 + row) +
        600 * (1 - Math.cos(x / 1300));
      if (index === 0) {
        context.moveTo(x, y);
      } else {
        context.lineTo(x, y);
      }
    });
  }
  context.lineWidth = RIVER_WIDTH_M;
  context.stroke();
}

function drawCircle(
  context: CanvasRenderingContext2D,
  camera: MapCamera,
  {center, radiusM, color}: MapCircle,
) {
  const {x, y} = getScreenOffset(camera, center);
  const radius = radiusM / calculateMetersPerPoint(center.lat, camera.zoom);
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.globalAlpha = 0.1;
  context.fill();
  context.strokeStyle = color;
  context.globalAlpha = 0.4;
  context.stroke();
}

/** Draws an invented city, fixed to `origin`, so that it moves with the pins. */
export function drawBaseMap(
  context: CanvasRenderingContext2D,
  view: {
    camera: MapCamera;
    origin: Coordinates;
    width: number;
    height: number;
    colorScheme: keyof typeof PALETTES;
    circle: MapCircle | null;
  },
) {
  const {camera, origin, width, height} = view;
  const palette = PALETTES[view.colorScheme];
  const metersPerPoint = calculateMetersPerPoint(origin.lat, camera.zoom);
  const offset = getScreenOffset(camera, origin);
  const cos = Math.cos(GRID_ROTATION_RAD);
  const sin = Math.sin(GRID_ROTATION_RAD);
  const extent: Extent = {
    x: -(offset.x * cos + offset.y * sin) * metersPerPoint,
    y: -(offset.y * cos - offset.x * sin) * metersPerPoint,
    radius: (Math.hypot(width, height) / 2) * metersPerPoint,
    metersPerPoint,
  };

  context.fillStyle = palette.land;
  context.fillRect(0, 0, width, height);

  context.save();
  context.translate(width / 2, height / 2);
  context.save();
  context.scale(1 / metersPerPoint, 1 / metersPerPoint);
  context.rotate(GRID_ROTATION_RAD);
  context.translate(-extent.x, -extent.y);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  // Zooming out drops the smallest class of street, as a real map does.
  let blockSize = BLOCK_SIZE_M;
  while (blockSize / metersPerPoint < MIN_BLOCK_SIZE_PT) {
    blockSize *= ROAD_CLASS_RATIO;
  }
  const streetWidthPt = Math.sqrt(blockSize / metersPerPoint) * 0.5;

  strokeGrid(context, extent, {
    cellSize: blockSize,
    color: palette.street,
    widthPt: streetWidthPt,
    gapRatio: 0.13,
  });
  context.fillStyle = palette.park;
  fillParks(context, extent, blockSize * 2);
  if (RIVER_WIDTH_M > metersPerPoint) {
    context.strokeStyle = palette.water;
    strokeRivers(context, extent);
  }
  strokeGrid(context, extent, {
    cellSize: blockSize * ROAD_CLASS_RATIO * 2,
    color: palette.road,
    widthPt: streetWidthPt * 2,
    gapRatio: 0.05,
  });
  context.restore();

  if (view.circle) {
    drawCircle(context, camera, view.circle);
  }
  context.restore();
}
