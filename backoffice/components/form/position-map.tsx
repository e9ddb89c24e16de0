import { isInGuideArea, type Point } from '@periyol/shared/rules/geo';
import { formatDegrees } from '@periyol/shared/rules/map/mapLinks';
import type { ReactNode } from 'react';
import { TileMap } from './tile-map';

interface PositionMapProps {
  lat: unknown;
  lon: unknown;
  onPick: (point: Point) => void;
}

export function PositionMap({ lat, lon, onPick }: PositionMapProps): ReactNode {
  const pins = [{ lat: Number(lat), lon: Number(lon) }].filter(isInGuideArea);
  const pick = (point: Point): void =>
    onPick({ lat: Number(formatDegrees(point.lat)), lon: Number(formatDegrees(point.lon)) });

  return (
    <div className="col-span-full">
      <TileMap label="Map of the position" focus={pins} onPick={pick}>
        {(place) =>
          pins
            .map(place)
            .map(({ x, y }) => (
              <circle
                key="pin"
                cx={x}
                cy={y}
                r={10}
                strokeWidth={4}
                className="fill-accent stroke-card drop-shadow-md"
              />
            ))
        }
      </TileMap>
      <p className="mt-1.5 text-[13px] text-quiet">Click the map to place the pin, or type the numbers.</p>
    </div>
  );
}
