import type { Role } from '../features';

export type Attributes = Record<string, string | number>;

/** One coat of ink: a Mapnik symbolizer applied to every feature of one role. */
export interface Pass extends Role {
  symbolizer: 'Polygon' | 'Line' | 'Text' | 'Dot';
  attributes: Attributes;
}
