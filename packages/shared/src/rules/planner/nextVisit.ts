import { bookedMinute, type DaySchedule, type TimedVisit } from './daySchedule';

/** How long before it is time to leave that a booking goes ahead of the stops not yet ticked off. */
const BOOKING_NOTICE_MINUTES = 30;

/** The same visit at its booked time, however late the plan would reach it. */
function onTime(visit: TimedVisit): TimedVisit {
  const { stop, leaveAt, arrival, departure } = visit;
  const late = arrival - (bookedMinute(stop) ?? arrival);
  return { ...visit, leaveAt: leaveAt - late, arrival: arrival - late, departure: departure - late };
}

/** The first stop not ticked off. Sights wait for a late visitor; bookings come up and lapse by the clock. */
export function nextVisit({ visits }: DaySchedule, minute: number): TimedVisit | undefined {
  const left = visits
    .map(onTime)
    .filter(({ stop, departure }) => !stop.done && (stop.kind !== 'booking' || minute < departure));
  return (
    left.find(({ stop, leaveAt }) => stop.kind === 'booking' && minute >= leaveAt - BOOKING_NOTICE_MINUTES) ??
    left[0]
  );
}
