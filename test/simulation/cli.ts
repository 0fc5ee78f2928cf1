/** `npm run simulate -- --seed S --bookings N` */
import {randomInt} from 'node:crypto';
import {parseArgs} from 'node:util';
import {SetupProblem} from '../../dev/stack/prerequisites';
import {runProgram} from '../../dev/stack/program';
import {wholeNumber} from '../support/options';
import {startTestStack} from '../support/stack';
import {hearLog} from './faults';
import {simulate} from './simulate';

const USAGE = 'Usage: npm run simulate -- [--seed S] [--bookings N] [--racing PERCENT]';

function readOptions() {
  try {
    const {values} = parseArgs({
      options: {
        seed: {type: 'string', default: String(randomInt(2 ** 31))},
        bookings: {type: 'string', default: '200'},
        racing: {type: 'string', default: '100'},
      },
    });
    return {
      seed: wholeNumber('seed', values.seed, 0),
      bookings: wholeNumber('bookings', values.bookings, 1),
      racing: wholeNumber('racing', values.racing, 0, 100),
    };
  } catch (error) {
    throw new SetupProblem(`${error.message}\n${USAGE}`);
  }
}

/** The server logs to this process's stderr, a line of JSON for each entry. */
function listenToLog() {
  const write = process.stderr.write.bind(process.stderr);
  process.stderr.write = (text, ...rest) => {
    if (!String(text).startsWith('{"severity"')) return write(text, ...rest);
    hearLog(JSON.parse(text));
    return true;
  };
}

runProgram(async onExit => {
  const {seed, bookings, racing} = readOptions();
  console.log(`Seed ${seed}, ${bookings} bookings. Starting the emulators…`);
  await startTestStack(onExit);
  listenToLog();

  const started = Date.now();
  const onProgress = made =>
    console.log(`${made} of ${bookings} clean, ${Math.round((Date.now() - started) / 1000)} s`);
  const report = await simulate({seed, bookings, racing, onProgress});

  const problems = report.problems();
  console.log(`${report.figures()}\n`);
  console.log(problems.join('\n') || `All ${bookings} bookings were clean, with seed ${seed}.`);
  return problems.length > 0 ? 1 : 0;
});
