import {stepsOf} from '../../../domain/lifecycle/progress';
import {at} from '../../support/world';
import {IN_PHASE} from './bookings';

const drawn = booking =>
  stepsOf(booking)
    .map(({name, state}) => ({done: name, current: `[${name}]`, ahead: `(${name})`})[state])
    .join(' ');

test.each([
  ['unpaid', '[booked] (pro) (onTheWay) (arrived) (work) (done)'],
  ['matching', 'booked [pro] (onTheWay) (arrived) (work) (done)'],
  ['choosing', 'booked [pro] (onTheWay) (arrived) (work) (done)'],
  ['unmatched', 'booked [pro] (onTheWay) (arrived) (work) (done)'],
  ['assignedUnpaid', 'booked pro (onTheWay) (arrived) (work) (done)'],
  ['assigned', 'booked pro (onTheWay) (arrived) (work) (done)'],
  ['enRoute', 'booked pro [onTheWay] (arrived) (work) (done)'],
  ['arrived', 'booked pro onTheWay [arrived] (work) (done)'],
  ['working', 'booked pro onTheWay arrived [work] (done)'],
  ['inspecting', 'booked pro onTheWay arrived [inspection] (approval) (work) (done)'],
  ['quoted', 'booked pro onTheWay arrived inspection [approval] (work) (done)'],
  ['quoteUnpaid', 'booked pro onTheWay arrived inspection [approval] (work) (done)'],
  ['collected', 'booked pro onTheWay arrived collected [work] (delivery) (done)'],
  ['delivering', 'booked pro onTheWay arrived collected work [delivery] (done)'],
  ['completed', 'booked pro onTheWay arrived work done'],
  ['cancelled', ''],
])('%s shows as "%s"', (phase, steps) => {
  expect(drawn(IN_PHASE[phase])).toBe(steps);
});

const timesAfter = (phase, entries) => {
  const timeline = entries.map(([type, time]) => ({type, at: at(time)}));
  const steps = stepsOf({...IN_PHASE[phase], timeline}).filter(step => step.at !== null);
  return Object.fromEntries(steps.map(step => [step.name, step.at]));
};
const FIRST_TRY = [
  ['accepted', 'Fri 08:05'],
  ['setOff', 'Sat 07:10'],
  ['arrived', 'Sat 07:40'],
];

test("a new pro starts the visit over, and the first pro's times are not shown", () => {
  const entries = [...FIRST_TRY, ['withdrawn', 'Sat 07:45'], ['accepted', 'Sat 07:50']];
  expect(timesAfter('completed', entries)).toEqual({
    booked: at('Fri 08:00'),
    pro: at('Sat 07:50'),
    done: at('Sat 12:00'),
  });
});

test('a new time starts the visit over, and keeps when the pro took the job', () => {
  const entries = [...FIRST_TRY, ['rescheduled', 'Sat 07:45'], ['setOff', 'Sun 09:00']];
  expect(timesAfter('enRoute', entries)).toEqual({
    booked: at('Fri 08:00'),
    pro: at('Fri 08:05'),
    onTheWay: at('Sun 09:00'),
  });
});

test.each([
  ['working', 'work'],
  ['inspecting', 'inspection'],
  ['collected', 'collected'],
])('when %s, the time of Started belongs to the step %s', (phase, step) => {
  expect(timesAfter(phase, [['started', 'Sat 10:00']])).toEqual({
    booked: at('Fri 08:00'),
    [step]: at('Sat 10:00'),
  });
});
