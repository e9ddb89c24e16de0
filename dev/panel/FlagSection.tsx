import { istanbulDate, istanbulInstant } from '@periyol/shared/rules/istanbulTime';
import { sunTimes } from '@periyol/shared/rules/sun';
import { useEffect, useState, type ReactNode } from 'react';
import { controls, previewClock } from '../controls';
import { FLAG_DAYS, type FlagDay } from '../standIns/flagDays';
import { askDevServer, askStandIn } from './devServer';
import { Section } from './parts';

interface Alert {
  title?: string;
  body?: string;
}

const phoneAlerts = (): Window['periyolNotifications'] => window.frames[0]?.periyolNotifications;

async function play(day: FlagDay): Promise<void> {
  const today = istanbulDate(previewClock.now());
  const moment = day === 'redTomorrow' ? istanbulInstant(today, '17:00') : sunTimes(today).sunrise;
  const clockOffsetMs = moment.getTime() - Date.now();
  // The phone is offline meanwhile, so that it asks again when the signal returns and not a minute later.
  controls.setState({ online: false });
  try {
    await askDevServer('/clock', { offsetMs: clockOffsetMs });
    await askStandIn('slotAuthority', '/control/flag', { day });
  } finally {
    controls.setState({ online: true, clockOffsetMs });
  }
}

async function latestAlerts(): Promise<Record<string, Alert | undefined>> {
  const { message } = await askStandIn<{ message?: Alert }>('expoPush', '/control/latest');
  return { 'Last push': message, 'Next evening alert': phoneAlerts()?.getState().scheduled[0] };
}

export function FlagSection(): ReactNode {
  const [played, setPlayed] = useState<FlagDay>();
  const [alerts, setAlerts] = useState<Record<string, Alert | undefined>>({});

  useEffect(() => {
    const timer = setInterval(() => void latestAlerts().then(setAlerts, () => undefined), 2000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Section title="Balloon flag (also moves the clock)">
      <div className="buttons">
        {(Object.keys(FLAG_DAYS) as FlagDay[]).map((day) => (
          <button
            key={day}
            aria-pressed={day === played}
            onClick={() => void play(day).then(() => setPlayed(day))}
          >
            {FLAG_DAYS[day]}
          </button>
        ))}
      </div>
      {Object.entries(alerts).map(
        ([name, alert]) =>
          alert && (
            <p key={name}>
              {name}: <b>{alert.title}</b> {alert.body}{' '}
              <button onClick={() => phoneAlerts()?.setState(({ taps }) => ({ taps: taps + 1 }))}>
                Tap it
              </button>
            </p>
          ),
      )}
    </Section>
  );
}
