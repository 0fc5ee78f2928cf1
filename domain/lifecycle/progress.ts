/** A booking's timeline as the steps that a person follows, with those still to come. */
import type {Booking, TimelineEntry} from '../model/booking';
import {phaseOf, type Phase} from './phase';

type EntryType = TimelineEntry['type'];

const NEW_VISIT: EntryType[] = ['accepted', 'assigned', 'withdrawn', 'rescheduled'];

/** What has happened since the visit was last arranged; a new pro or time starts it over. */
export const visitEntries = ({timeline}: Booking): TimelineEntry[] =>
  timeline.slice(timeline.findLastIndex(({type}) => NEW_VISIT.includes(type)) + 1);

export type StepName =
  | 'booked'
  | 'pro'
  | 'onTheWay'
  | 'arrived'
  | 'inspection'
  | 'approval'
  | 'collected'
  | 'work'
  | 'delivery'
  | 'done';

export interface Step {
  name: StepName;
  state: 'done' | 'current' | 'ahead';
  at: number | null;
}

/** The step that each phase is at. `assigned` rests between two. */
const STEP_OF: Record<Exclude<Phase, 'cancelled'>, StepName> = {
  unpaid: 'booked',
  matching: 'pro',
  choosing: 'pro',
  unmatched: 'pro',
  assignedUnpaid: 'pro',
  assigned: 'pro',
  enRoute: 'onTheWay',
  arrived: 'arrived',
  inspecting: 'inspection',
  quoted: 'approval',
  quoteUnpaid: 'approval',
  working: 'work',
  collected: 'work',
  delivering: 'delivery',
  completed: 'done',
};

export function stepsOf(booking: Booking): Step[] {
  const phase = phaseOf(booking);
  if (phase === 'cancelled') return [];
  const estimate = booking.service.pricingType === 'estimate';
  const returns = booking.returnBy !== null;
  const last = (entries: TimelineEntry[], ...types: EntryType[]) =>
    entries.findLast(({type}) => types.includes(type))?.at ?? null;
  const visit = visitEntries(booking);

  const times: [StepName, number | null | false][] = [
    ['booked', booking.createdAt],
    ['pro', booking.providerId ? last(booking.timeline, 'accepted', 'assigned') : null],
    ['onTheWay', last(visit, 'setOff')],
    ['arrived', last(visit, 'arrived')],
    ['inspection', estimate && last(visit, 'started')],
    ['approval', estimate && last(visit, 'quoteApproved')],
    ['collected', returns && last(visit, 'started')],
    ['work', estimate || returns ? null : last(visit, 'started')],
    ['delivery', returns && last(visit, 'outForDelivery')],
    ['done', booking.completedAt],
  ];
  const steps = times.flatMap(([name, at]) => (at === false ? [] : [{name, at}]));
  const reached = steps.findIndex(({name}) => name === STEP_OF[phase]);
  const resting = booking.status === 'assigned' || phase === 'completed';

  return steps.map((step, index) => {
    if (index > reached) return {...step, state: 'ahead', at: null};
    return {...step, state: index < reached || resting ? 'done' : 'current'};
  });
}

/** Whether the pro has taken the customer's things away, and not yet brought them back. */
export const holdsThings = ({returnBy, completedAt, timeline}: Booking): boolean =>
  returnBy !== null && completedAt === null && timeline.some(({type}) => type === 'started');
