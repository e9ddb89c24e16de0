import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { controls, previewClock } from '../controls';
import { askDevServer } from './devServer';
import { Section } from './parts';

// Swedish dates are written as a datetime-local field wants them.
const FIELD_FORMAT = new Intl.DateTimeFormat('sv-SE', {
  dateStyle: 'short',
  timeStyle: 'short',
  timeZone: 'Europe/Istanbul',
});
const TIMES_OF_DAY = ['04:30', '06:30', '10:30', '17:00', '20:00'];

const readClock = (): string => FIELD_FORMAT.format(previewClock.now()).replace(' ', 'T');

export function ClockSection(): ReactNode {
  const offsetMs = useStore(controls, ({ clockOffsetMs }) => clockOffsetMs);
  const [shown, setShown] = useState(readClock);

  useEffect(() => {
    const timer = setInterval(() => setShown(readClock()), 5000);
    return () => clearInterval(timer);
  }, []);
  useEffect(() => {
    // The services section says so when the backend is not running.
    askDevServer('/clock', { offsetMs }).catch(() => undefined);
  }, [offsetMs]);

  function setOffset(clockOffsetMs: number): void {
    if (Number.isNaN(clockOffsetMs)) return;
    controls.setState({ clockOffsetMs });
    setShown(readClock());
  }
  const moveTo = (local: string): void => setOffset(Date.parse(`${local}+03:00`) - Date.now());

  return (
    <Section title="Clock of app and backend">
      <label>
        Istanbul time
        <input type="datetime-local" value={shown} onChange={({ target }) => moveTo(target.value)} />
      </label>
      <div className="buttons">
        {TIMES_OF_DAY.map((time) => (
          <button key={time} onClick={() => moveTo(shown.replace(/T.*/, `T${time}`))}>
            {time}
          </button>
        ))}
        <button aria-pressed={offsetMs === 0} onClick={() => setOffset(0)}>
          Real time
        </button>
      </div>
    </Section>
  );
}
