import { GOREME, radians, type Point } from '@periyol/shared/rules/geo';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { controls } from '../controls';
import { Section } from './parts';

const SPOTS: Record<string, Point | null> = {
  Göreme: GOREME,
  'Pigeon Valley trail': { lat: 38.6322, lon: 34.81334 },
  Ihlara: { lat: 38.2537, lon: 34.3022 },
  Istanbul: { lat: 41.0082, lon: 28.9784 },
  'No signal': null,
};
const FIELDS = [
  { name: 'lat', label: 'Latitude', step: 0.0001 },
  { name: 'lon', label: 'Longitude', step: 0.0001 },
  { name: 'accuracyM', label: 'Accuracy in metres', step: 1 },
] as const;
const HEADINGS = { North: [1, 0], East: [0, 1], South: [-1, 0], West: [0, -1] } as const;
const STEP_DEGREES = 40 / 111_195;

function moveTo(change: Partial<Point & { accuracyM: number }> | null): void {
  controls.setState(({ position }) => ({
    position: change && { ...GOREME, accuracyM: 8, ...position, ...change },
  }));
}

function walk({ lat, lon }: Point, [north, east]: readonly [number, number]): void {
  moveTo({
    lat: Number((lat + north * STEP_DEGREES).toFixed(5)),
    lon: Number((lon + (east * STEP_DEGREES) / Math.cos(radians(lat))).toFixed(5)),
  });
}

export function PositionSection(): ReactNode {
  const position = useStore(controls, (state) => state.position);
  return (
    <Section title="Position">
      <div className="buttons">
        {Object.entries(SPOTS).map(([name, spot]) => (
          <button
            key={name}
            aria-pressed={spot?.lat === position?.lat && spot?.lon === position?.lon}
            onClick={() => moveTo(spot)}
          >
            {name}
          </button>
        ))}
      </div>
      {position && (
        <>
          {FIELDS.map(({ name, label, step }) => (
            <label key={name}>
              {label}
              <input
                type="number"
                step={step}
                value={position[name]}
                onChange={({ target }) => moveTo({ [name]: Number(target.value) })}
              />
            </label>
          ))}
          <div className="buttons">
            40 m
            {Object.entries(HEADINGS).map(([name, heading]) => (
              <button key={name} onClick={() => walk(position, heading)}>
                {name}
              </button>
            ))}
          </div>
        </>
      )}
    </Section>
  );
}
