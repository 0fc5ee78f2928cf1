/** A pro's jobs as the places they must be, in order. */
import {PRO_STEPS, type ProStep} from '../api/bookings';
import {phaseOf, type Phase} from '../lifecycle/phase';
import {fitsPhase} from '../lifecycle/transitions';
import type {Booking} from '../model/booking';
import {SET_OFF_LEAD, START_LEAD} from '../policy';
import {payoutRange} from '../pricing';
import {bookableDays} from '../slots';
import {dayOf, type Day} from '../time';

/** A job is one stop, or two where things are collected and brought back. */
export interface Stop {
  id: string;
  kind: 'visit' | 'return';
  job: Booking;
  /** A visit's start, or a return's deadline until it is made. */
  at: number;
  done: boolean;
}

const COLLECTED: Phase[] = ['collected', 'delivering'];
const AT_REST: Phase[] = ['assignedUnpaid', 'assigned', 'collected'];

const isCollected = (job: Booking) => COLLECTED.includes(phaseOf(job));

function stopsOfJob(job: Booking): Stop[] {
  const stop = (kind: Stop['kind'], at: number, done: boolean) => ({
    id: `${job.id} ${kind}`,
    kind,
    job,
    at,
    done,
  });
  const visit = stop('visit', job.scheduledAt, !job.open || isCollected(job));
  return job.returnBy === null
    ? [visit]
    : [visit, stop('return', job.completedAt ?? job.returnBy, !job.open)];
}

export const stopsOf = (jobs: Booking[]): Stop[] =>
  jobs
    .filter(({status}) => status !== 'cancelled')
    .flatMap(stopsOfJob)
    .sort((a, b) => a.at - b.at);

/** What is left over from earlier days counts as today's, so that it never drops out of sight. */
export const dayOfStop = ({at, done}: Stop, now: number): Day =>
  dayOf(done ? at : Math.max(at, now));

export const stopsOn = (stops: Stop[], day: Day, now: number): Stop[] =>
  stops.filter(stop => dayOfStop(stop, now) === day);

/** The bookable days, and any later one on which a return falls due. */
export function scheduleDays(stops: Stop[], now: number): Day[] {
  const due = stops.filter(({done}) => !done).map(stop => dayOfStop(stop, now));
  return [...new Set([...bookableDays(now), ...due])];
}

/** A job pays at its last stop. An estimate with no final price counts at the foot of its range. */
export function payoutOfStops(stops: Stop[]): {least: number; exact: boolean} {
  const ranges = stops
    .filter(({kind, job}) => kind === 'return' || job.returnBy === null)
    .map(({job}) => payoutRange(job));
  return {
    least: ranges.reduce((sum, {payoutMin}) => sum + payoutMin, 0),
    exact: ranges.every(({payoutMin, payoutMax}) => payoutMin === payoutMax),
  };
}

/** Whether the job's next step belongs to this stop. A return waits for its pick-up. */
export const isReached = ({kind, job, done}: Stop): boolean =>
  !done && (kind === 'visit' || isCollected(job));

export const isUnderWay = (stop: Stop): boolean =>
  isReached(stop) && !AT_REST.includes(phaseOf(stop.job));

/** The first stop that the pro has yet to leave for. */
export const nextStop = (stops: Stop[]): Stop | undefined =>
  stops.find(stop => isReached(stop) && !isUnderWay(stop));

/** Undefined while the job waits for a price or a payment, and once it has ended. */
export const nextStep = (job: Booking): ProStep | undefined =>
  PRO_STEPS.find(step => fitsPhase(job, step));

/** For the two steps that can be too early. */
export const opensAt = ({scheduledAt}: Booking, step: ProStep): number =>
  scheduledAt - (step === 'setOff' ? SET_OFF_LEAD : START_LEAD);
