import ICAL from 'ical.js';
import { bookedMinute, type DaySchedule, type TimedVisit } from './daySchedule';
import { istanbulInstant } from '../istanbulTime';
import { MINUTE_MS, type PlainDate } from '../plainDate';
import { sharedLink } from './visits';

function eventFor(visit: TimedVisit, date: PlainDate, now: Date): ICAL.Component {
  const { stop, name, nameLocal, arrival } = visit;
  const midnight = istanbulInstant(date, '00:00').getTime();
  const utcTime = (minute: number): ICAL.Time =>
    ICAL.Time.fromJSDate(new Date(midnight + minute * MINUTE_MS), true);
  // A booking goes in at its own time, even when the plan reaches it late.
  const start = bookedMinute(stop) ?? arrival;
  const details = [...(stop.kind === 'booking' ? [stop.reference, stop.phone] : []), sharedLink(visit)];
  const properties = {
    uid: stop.id,
    dtstamp: ICAL.Time.fromJSDate(now, true),
    dtstart: utcTime(start),
    dtend: utcTime(start + stop.visitMinutes),
    summary: name,
    location: nameLocal,
    description: details.filter(Boolean).join('\n'),
  };

  const event = new ICAL.Component('vevent');
  for (const [key, value] of Object.entries(properties)) if (value) event.addPropertyWithValue(key, value);
  return event;
}

/** An iCalendar file with one event for each stop of each dated day. Times are UTC, so any phone reads them right. */
export function writeCalendar(days: DaySchedule[], now: Date): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Periyol//Route//EN');
  for (const { date, visits } of days) {
    for (const visit of visits) if (date) calendar.addSubcomponent(eventFor(visit, date, now));
  }
  return `${calendar.toString()}\r\n`;
}
