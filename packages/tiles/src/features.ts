/** Longitude first, as in GeoJSON. */
export type Position = [lon: number, lat: number];

export type Geometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'Polygon'; coordinates: Position[][] };

export type LayerName = 'land' | 'water' | 'waterways' | 'buildings' | 'roads' | 'labels';

/** Where a feature is drawn, and which of that layer's looks it takes. */
export interface Role {
  layer: LayerName;
  kind: string;
}

export interface MapFeature extends Role {
  name: string;
  geometry: Geometry;
}

export function roleName({ layer, kind }: Role): string {
  return `${layer}-${kind}`;
}
