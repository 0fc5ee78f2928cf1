import * as logger from 'firebase-functions/logger';
import {hearLog} from '../simulation/faults';
import {simulate} from '../simulation/simulate';

test('under random faults no peso is lost, no pro is booked twice and no booking is stuck', async () => {
  logger.write.mockImplementation(hearLog);
  // The emulator stalls for seconds over each race, so few turns here have one.
  const {problems, counts} = await simulate({seed: 1, bookings: 24, size: 8, racing: 20});

  expect(problems()).toEqual([]);
  // Races make each run differ, so these floors are far below what a run reaches.
  expect(counts.endings.completed).toBeGreaterThanOrEqual(6);
  expect(Object.keys(counts.succeeded).length).toBeGreaterThanOrEqual(12);
  expect(Object.keys(counts.faults).length).toBeGreaterThanOrEqual(6);
}, 600_000);
