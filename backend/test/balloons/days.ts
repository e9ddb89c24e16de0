import type { Flag, FlagColour } from '@periyol/shared/rules/balloons/sectors';
import { MAINTENANCE_PAGE, renderFlagPage } from '../../../dev/standIns/flagPage';
import { readFlags } from '../../src/services/balloons/readFlags';
import type { TestBackend } from '../support';

interface Sighting {
  at: Date;
  page: string;
  /** Sectors A, B and C. */
  flags: Flag[];
  headline: string;
  /** The title of the push that this sighting causes. */
  push?: string;
}

export async function readPage(backend: TestBackend, { at, page }: { at: Date; page: string }) {
  backend.clock.set(at);
  backend.standIns.slotAuthority.controls.page = page;
  await readFlags(backend.context);
}

const GREEN = 'Green flag: take-off permitted';
const YELLOW = 'Yellow flag: no take-off for now';
const RED = 'Red flag: take-off not permitted';

/** Times are UTC and in 2026, as on the page. */
const utc = (text: string) => new Date(`2026-${text.replace(' ', 'T')}:00Z`);

const posting = (flag: FlagColour, posted: string, from: string, until: string) => ({
  flag,
  postedAt: utc(posted),
  validFrom: utc(from),
  validUntil: utc(`${from.slice(0, 5)} ${until}`),
});

function seen(shown: ReturnType<typeof posting>, flag: Flag, headline: string, push?: string): Sighting {
  const at = new Date(shown.postedAt.getTime() + 10 * 60_000);
  return { at, page: renderFlagPage(shown), flags: [flag, flag, flag], headline, push };
}

const green = posting('green', '11-09 03:39', '11-09 03:45', '07:00');
const yellow = posting('yellow', '11-09 03:35', '11-09 03:45', '05:30');
const advanceRed = posting('red', '10-26 09:11', '10-27 03:30', '14:50');

export const greenDawn = seen(green, 'green', 'Take-off permitted', GREEN);
export const revocation = seen(
  posting('red', '11-09 04:20', '11-09 04:25', '14:35'),
  'red',
  'Take-off not permitted',
  RED,
);

/** The first five have times that the authority really posted. No recording of the others is known. */
export const KINDS_OF_DAY: Record<string, Sighting[]> = {
  'a green morning and its routine red': [
    seen(posting('green', '10-23 03:17', '10-23 03:25', '07:00'), 'green', 'Take-off permitted', GREEN),
    seen(posting('red', '10-23 07:11', '10-23 07:30', '14:55'), 'green', 'Was permitted until 10:00'),
  ],
  'a routine red posted while the green still runs': [
    seen(posting('green', '11-02 03:29', '11-02 03:35', '07:30'), 'green', 'Take-off permitted', GREEN),
    seen(posting('red', '11-02 07:15', '11-02 07:30', '14:45'), 'green', 'Take-off permitted'),
  ],
  "a red at dawn, then tomorrow's red at noon": [
    seen(posting('red', '10-26 03:53', '10-26 04:00', '14:50'), 'red', 'Take-off not permitted', RED),
    seen(advanceRed, 'red', 'Already posted: red for tomorrow', RED),
    { ...seen(advanceRed, 'pending', 'Already posted: red for this morning'), at: utc('10-27 01:30') },
    { ...seen(advanceRed, 'red', 'Take-off not permitted'), at: utc('10-27 03:40') },
  ],
  'a day whose morning was missed, and the dawn after it': [
    seen(posting('red', '10-22 07:11', '10-22 07:30', '14:55'), 'unknown', 'This morning was not recorded'),
    {
      ...seen(posting('red', '10-22 07:11', '10-22 07:30', '14:55'), 'pending', 'No decision yet'),
      at: utc('10-23 03:00'),
    },
  ],
  'a mistyped window': [
    seen(posting('red', '11-03 06:18', '11-03 09:30', '14:45'), 'unknown', 'This morning was not recorded'),
  ],
  'invented: a hold, then a late green': [
    seen(yellow, 'yellow', 'No take-off for now', YELLOW),
    seen(posting('green', '11-09 05:30', '11-09 05:35', '07:00'), 'green', 'Take-off permitted', GREEN),
    seen(posting('red', '11-09 07:15', '11-09 07:30', '14:35'), 'green', 'Was permitted until 10:00'),
  ],
  'invented: a revoked green': [greenDawn, revocation],
  'invented: differing sectors': [
    {
      at: greenDawn.at,
      page: renderFlagPage({ A: { ...green, flag: 'red' }, B: green, C: yellow }),
      flags: ['red', 'green', 'yellow'],
      headline: 'Sectors differ',
      push: 'Balloon flags differ by sector',
    },
  ],
  'invented: a maintenance page after a green': [
    greenDawn,
    { ...seen(green, 'green', 'Last seen green at 06:49'), at: utc('11-09 04:10'), page: MAINTENANCE_PAGE },
  ],
};
