import { GOREME, type Point } from '@periyol/shared/rules/geo';
import {
  fitCamera,
  fromScreen,
  tileOnScreen,
  tilesInView,
  toScreen,
  type Camera,
  type Offset,
} from '@periyol/shared/rules/map/mercator';
import { storedCover, TILE_ZOOMS, tileName } from '@periyol/shared/rules/map/tileIndex';
import { useQuery } from '@tanstack/react-query';
import { LocateFixed, Minus, Plus } from 'lucide-react';
import { useCallback, useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { officeApi } from '@/lib/office-api';
import { API_ROOT } from '@/lib/request';
import { IconButton } from '../kit/button';

const HEIGHT = 300;
const PADDING = 32;
const CLICK_SLOP = 4;

interface TileMapProps {
  label: string;
  /** What the map shows until the editor moves it. */
  focus: Point[];
  onPick?: (point: Point) => void;
  children: (place: (point: Point) => Offset) => ReactNode;
}

function offsetOf({ currentTarget, clientX, clientY }: PointerEvent): Offset {
  const { x, y } = currentTarget.getBoundingClientRect();
  return { x: clientX - x, y: clientY - y };
}

export function TileMap({ label, focus, onPick, children }: TileMapProps): ReactNode {
  const index = useQuery({ queryKey: ['tiles'], queryFn: officeApi.tileIndex }).data;
  const [size, setSize] = useState({ width: 600, height: HEIGHT });
  const [moved, setMoved] = useState<Camera | null>(null);
  const drag = useRef<{ from: Offset; camera: Camera } | null>(null);
  const camera = moved ?? (focus.length > 0 ? fitCamera(focus, size, PADDING) : { ...GOREME, zoom: 11 });

  const watchWidth = useCallback((frame: HTMLDivElement) => {
    const observer = new ResizeObserver(() => setSize({ width: frame.clientWidth, height: HEIGHT }));
    observer.observe(frame);
    return () => observer.disconnect();
  }, []);

  const pan = (event: PointerEvent): void => {
    if (!drag.current) return;
    const [{ from, camera: start }, at] = [drag.current, offsetOf(event)];
    const centre = { x: size.width / 2 + from.x - at.x, y: HEIGHT / 2 + from.y - at.y };
    setMoved({ ...fromScreen(centre, start, size), zoom: start.zoom });
  };
  const release = (event: PointerEvent): void => {
    const [from, at] = [drag.current?.from, offsetOf(event)];
    if (!from || Math.hypot(at.x - from.x, at.y - from.y) > CLICK_SLOP) return;
    setMoved(camera);
    onPick?.(fromScreen(at, camera, size));
  };
  const zoomBy = (step: number): void => setMoved({ ...camera, zoom: Math.round(camera.zoom) + step });

  return (
    <div ref={watchWidth} className="relative overflow-hidden rounded-2xl border border-hairline bg-page">
      <svg
        role="img"
        aria-label={label}
        height={HEIGHT}
        className={`w-full touch-pan-y select-none ${onPick ? 'cursor-crosshair' : 'cursor-grab'}`}
        onPointerDown={(event) => {
          if (event.button !== 0) return;
          event.currentTarget.setPointerCapture(event.pointerId);
          drag.current = { from: offsetOf(event), camera };
        }}
        onPointerMove={pan}
        onPointerUp={release}
        onLostPointerCapture={() => (drag.current = null)}
      >
        {index &&
          storedCover(index, tilesInView(camera, size)).map((tile) => {
            const { x, y, side } = tileOnScreen(tile, camera, size);
            // Half a pixel of overlap hides the seams.
            return (
              <image
                key={tileName(tile)}
                href={`${API_ROOT}/tiles/${tileName(tile)}`}
                x={x}
                y={y}
                width={side + 0.5}
                height={side + 0.5}
              />
            );
          })}
        {children((point) => toScreen(point, camera, size))}
      </svg>
      <div className="absolute end-3 top-3 rounded-full bg-card shadow-raised">
        <IconButton
          icon={Plus}
          label="Zoom in"
          disabled={camera.zoom > TILE_ZOOMS.closest}
          onClick={() => zoomBy(1)}
        />
        <IconButton
          icon={Minus}
          label="Zoom out"
          disabled={camera.zoom <= TILE_ZOOMS.widest}
          onClick={() => zoomBy(-1)}
        />
        <IconButton icon={LocateFixed} label="Recentre" onClick={() => setMoved(null)} />
      </div>
      <p className="absolute start-2 bottom-2 rounded-full bg-card px-2.5 py-1 text-xs text-quiet">
        {index === null ? 'No map tiles are published yet' : '© OpenStreetMap contributors'}
      </p>
    </div>
  );
}
