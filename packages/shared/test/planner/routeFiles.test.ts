import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { scheduleRoute } from '../../src/rules/planner/daySchedule';
import { copyRoute } from '../../src/rules/planner/newRoute';
import { writeCalendar } from '../../src/rules/planner/routeCalendar';
import { allStops } from '../../src/rules/planner/routeEdits';
import { readRouteFile, routeFileName, writeRouteFile } from '../../src/rules/planner/routeFile';
import { anyStop, at, booking, hotel, pin, planning, routeOf, SEEDED, stamps } from './fixtures';

describe('a route file', () => {
  const route = routeOf([[booking('Flight', '04:35'), pin('Çay 黄', 38.64)]]);
  const file = writeRouteFile(route);

  it('gives back any route that was written', () => {
    fc.assert(
      fc.property(fc.array(fc.array(anyStop), { minLength: 1, maxLength: 7 }), (days) => {
        const written = routeOf(days);
        expect(readRouteFile(writeRouteFile(written))).toEqual({ route: written });
      }),
      { ...SEEDED, numRuns: 40 },
    );
  });

  it('survives an editor that indents it and adds a byte-order mark', () => {
    const resaved = `\uFEFF${JSON.stringify(JSON.parse(file), null, 2).replaceAll('\n', '\r\n')}\r\n`;
    expect(readRouteFile(resaved)).toEqual({ route });
  });

  it.each([
    ['damaged', file.slice(0, -20)],
    ['damaged', file.replace('38.64', '48.64')],
    ['damaged', file.replace('2027-05-10', '2027-02-30')],
    ['damaged', file.replace('2027-05-10', '9999-12-31')],
    ['newer', '{"format":"periyol-route","version":2,"trip":[]}'],
    ['notARoute', '{"type":"FeatureCollection"}'],
    ['notARoute', 'null'],
    ['notARoute', ''],
    ['tooLarge', file + ' '.repeat(512_000)],
  ])('is refused as %s (case %#)', (fault, text) => {
    expect(readRouteFile(text)).toEqual({ fault });
  });

  it('opens as a copy with ids of its own and nothing ticked off, even if the file repeats a stop', () => {
    const stop = { ...pin('A', 38.64), done: true };
    const stops = allStops(copyRoute(routeOf([[stop, stop]]), stamps));
    expect(new Set([stop, ...stops].map(({ id }) => id)).size).toBe(3);
    expect(stops.map(({ done }) => done)).toEqual([false, false]);
  });

  it('is named after the route, without anything that could be a path', () => {
    expect(routeFileName({ ...route, name: '../Göreme: 2/3 gün' }, 'ics')).toBe('Göreme-2-3-gün.ics');
    expect(routeFileName({ ...route, name: '🎈' }, 'ics')).toBe('periyol.ics');
  });
});

it('writes a calendar in UTC, with bookings at their own times and names kept as text', () => {
  const route = routeOf([
    [pin('Tea; cake, END:VEVENT', 38.64), booking('Flight', '02:35', { reference: 'AB-12' })],
  ]);
  const lines = writeCalendar(
    scheduleRoute(route, planning([], { ...hotel, point: at(38.64) })),
    stamps.now,
  ).split('\r\n');
  expect(lines.filter((line) => /^(DTSTART|DTEND|SUMMARY|END)/.test(line))).toEqual([
    'DTSTART:20270510T060000Z',
    'DTEND:20270510T070000Z',
    'SUMMARY:Tea\\; cake\\, END:VEVENT',
    'END:VEVENT',
    'DTSTART:20270509T233500Z',
    'DTEND:20270510T003500Z',
    'SUMMARY:Flight',
    'END:VEVENT',
    'END:VCALENDAR',
  ]);
  expect(lines).toContain('DESCRIPTION:AB-12');
});
