import { useEffect, useState, type ReactNode } from 'react';
import type { StandIns } from '../standIns';
import type { Fault } from '../standIns/frame';
import { askDevServer } from './devServer';
import { Choice, Section } from './parts';

type Faults = Partial<Record<keyof StandIns, Fault>>;

const NAMES: Record<keyof StandIns, string> = {
  slotAuthority: 'Slot authority',
  openMeteo: 'Weather',
  frankfurter: 'Exchange rates',
  languageModel: 'Language model',
  valhalla: 'Road times',
  expoPush: 'Push',
};
const BEHAVIOURS: Record<Fault, string> = {
  none: 'Answers',
  slow: 'Times out',
  refuse: 'Refuses',
  nonsense: 'Talks nonsense',
};

export function ServicesSection(): ReactNode {
  const [faults, setFaults] = useState<Faults | 'no backend'>({});
  const exchange = (change: Faults): void =>
    void askDevServer<Faults>('/faults', change).then(setFaults, () => setFaults('no backend'));
  useEffect(() => exchange({}), []);

  return (
    <Section title="Outside services">
      {faults === 'no backend' ? (
        <p role="alert">The backend is not running, so the app is on its own. The terminal says why.</p>
      ) : (
        Object.entries(faults).map(([name, fault]) => (
          <Choice
            key={name}
            label={NAMES[name as keyof StandIns]}
            value={fault}
            options={BEHAVIOURS}
            onChange={(next) => exchange({ [name]: next })}
          />
        ))
      )}
    </Section>
  );
}
