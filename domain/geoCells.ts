import { type Coordinates, SEARCH_RADIUS_KM } from "./geo";

// A cell spans 1 degree of latitude and 2 degrees of longitude, so a search covers at most 4 cells below latitude 68.
const CELL_WIDTH_DEGREES = 2;
const COLUMN_COUNT = 360 / CELL_WIDTH_DEGREES;
const KM_PER_LATITUDE_DEGREE = 111;

function getRowIndex(lat: number): number {
  return Math.floor(lat + 90);
}

function getColumnIndex(lng: number): number {
  return Math.floor((lng + 180) / CELL_WIDTH_DEGREES);
}

function formatCellId(rowIndex: number, columnIndex: number): string {
  return `r${rowIndex}c${(columnIndex + COLUMN_COUNT) % COLUMN_COUNT}`;
}

export function getCellId({ lat, lng }: Coordinates): string {
  return formatCellId(getRowIndex(lat), getColumnIndex(lng));
}

/** Returns every cell that can hold a point within `SEARCH_RADIUS_KM`, across the antimeridian too. */
export function getCellIdsInRange({ lat, lng }: Coordinates): string[] {
  const latRadius = SEARCH_RADIUS_KM / KM_PER_LATITUDE_DEGREE;
  const lngRadius = latRadius / Math.cos(((Math.abs(lat) + latRadius) * Math.PI) / 180);
  const lastRowIndex = getRowIndex(lat + latRadius);
  const lastColumnIndex = getColumnIndex(lng + lngRadius);

  const cellIds: string[] = [];
  for (let rowIndex = getRowIndex(lat - latRadius); rowIndex <= lastRowIndex; rowIndex++) {
    for (let columnIndex = getColumnIndex(lng - lngRadius); columnIndex <= lastColumnIndex; columnIndex++) {
      cellIds.push(formatCellId(rowIndex, columnIndex));
    }
  }
  return cellIds;
}
