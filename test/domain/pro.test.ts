import {jobCount} from '../../domain/model/earnings';
import {newProvider} from '../../domain/model/provider';
import {
  isUnderWay,
  nextStop,
  payoutOfStops,
  scheduleDays,
  stopsOf,
  stopsOn,
} from '../../domain/pro/agenda';
import {readPayoutAccount} from '../../domain/pro/payoutAccount';
import {healthState, offerState} from '../../domain/pro/readiness';
import {dailyTotals, weeksOf} from '../../domain/pro/weeks';

const at = text => Date.parse(`2027-${text.replace(' ', 'T')}:00+08:00`);
const now = at('01-08 07:00');

describe('why offers come or do not', () => {
  const pro = {
    ...newProvider('liza'),
    verified: true,
    categoryIds: ['nails'],
    healthCheckExpiresAt: '2027-06-01',
  };

  test.each([
    [{}, 'open'],
    [{available: false}, 'switchedOff'],
    [{hours: Array(7).fill(null)}, 'noHours'],
    [{categoryIds: []}, 'noCategories'],
    [{available: false, healthCheckExpiresAt: '2027-01-07'}, 'healthLapsed'],
    [{verified: false, healthCheckExpiresAt: null}, 'unverified'],
    [{verified: false, suspended: true}, 'suspended'],
  ])('%j is %s', (fields, state) => {
    expect(offerState({...pro, ...fields}, now)).toBe(state);
  });

  test.each([
    ['2027-01-23', 'valid'],
    ['2027-01-22', 'ending'],
    ['2027-01-08', 'ending'],
    ['2027-01-07', 'lapsed'],
  ])(
    'on 8 January in Manila, a health check good until %s is %s',
    (healthCheckExpiresAt, state) => {
      expect(healthState({...pro, healthCheckExpiresAt}, now)).toBe(state);
    },
  );
});

describe('the agenda', () => {
  const job = (id, start, fields = {}) => ({
    ...{
      id,
      scheduledAt: at(start),
      status: 'assigned',
      open: true,
      returnBy: null,
      finalPrice: null,
    },
    ...{payout: 800_00, commissionPercent: 20, service: {pricingType: 'fixed'}, ...fields},
  });
  const laundry = job('laundry', '01-07 10:00', {
    status: 'in_progress',
    returnBy: at('01-10 10:00'),
  });
  const ids = stops => stops.map(({id}) => id);

  test('laundry in the wash waits for its return, and does not hide the next job', () => {
    const stops = stopsOf([laundry, job('nails', '01-09 09:00')]);
    expect(stops.filter(isUnderWay)).toEqual([]);
    expect(nextStop(stops).id).toBe('nails visit');
    expect(ids(stopsOn(stops, '2027-01-10', now))).toEqual(['laundry return']);
  });

  test.each([
    [{status: 'en_route'}, 'laundry visit'],
    [{outForDeliveryAt: now}, 'laundry return'],
  ])('laundry that is %j has one trip under way, and none next', (fields, trip) => {
    const stops = stopsOf([{...laundry, ...fields}]);
    expect(ids(stops.filter(isUnderWay))).toEqual([trip]);
    expect(nextStop(stops)).toBeUndefined();
  });

  test("yesterday's unfinished job is listed today, and its finished and cancelled ones are not", () => {
    const ended = status => job(status, '01-07 09:00', {status, open: false});
    const stops = stopsOf([job('late', '01-07 15:00'), ended('completed'), ended('cancelled')]);
    expect(ids(stopsOn(stops, '2027-01-08', now))).toEqual(['late visit']);
  });

  test('a return beyond the last bookable day has a day of its own', () => {
    const stops = stopsOf([job('far', '02-07 10:00', {returnBy: at('02-10 10:00')})]);
    expect(scheduleDays(stops, now).slice(-2)).toEqual(['2027-02-07', '2027-02-10']);
  });

  test('laundry pays once for its two trips, and an estimate counts at its least', () => {
    const service = {pricingType: 'estimate', priceMin: 800_00, priceMax: 4500_00};
    expect(payoutOfStops(stopsOf([laundry]))).toEqual({least: 800_00, exact: true});
    expect(payoutOfStops(stopsOf([job('repair', '01-09 09:00', {service})]))).toEqual({
      least: 640_00,
      exact: false,
    });
  });
});

describe('earnings', () => {
  const line = (bookingId, time, amount) => ({bookingId, at: at(time), amount});
  const payout = {
    week: '2027-01-04',
    total: 1100_00,
    earnings: [
      line('a', '01-04 07:30', 800_00),
      line('b', '01-10 23:00', 500_00),
      line('a', '01-12 09:00', -200_00),
    ],
  };

  test('the days follow Manila and add up to the week, with a later change on Sunday', () => {
    expect(dailyTotals(payout).map(({total}) => total)).toEqual([800_00, 0, 0, 0, 0, 0, 300_00]);
    expect(jobCount(payout.earnings)).toBe(2);
  });

  test('a new week opens empty at midnight on Monday', () => {
    expect(weeksOf([payout], at('01-10 23:59'))).toEqual([payout]);
    expect(weeksOf([payout], at('01-11 00:00'))).toMatchObject([
      {week: '2027-01-11', total: 0},
      payout,
    ]);
  });
});

describe('a payout account', () => {
  const typed = {kind: 'gcash', bank: 'BPI', holder: ' Liza  Mendoza ', number: '09171234567'};

  test.each(['0917 123 4567', '917-123-4567', '+63 (0)917 123 4567', '639171234567'])(
    'reads the wallet %s',
    number => {
      expect(readPayoutAccount({...typed, number})).toEqual({
        account: {kind: 'gcash', bank: '', holder: 'Liza Mendoza', number: '+639171234567'},
        wrong: [],
      });
    },
  );

  test('keeps the leading zeros of a bank account, and drops its separators', () => {
    expect(
      readPayoutAccount({...typed, kind: 'bank', number: ' 0012-3456 78'}).account,
    ).toMatchObject({bank: 'BPI', number: '0012345678'});
  });

  test.each([
    [{number: '02 8123 4567'}, ['number']],
    [{holder: ' '}, ['holder']],
    [{kind: 'bank', bank: '', number: '12345'}, ['bank', 'number']],
    [{kind: 'bank', number: '12345O789'}, ['number']],
  ])('names what is wrong with %j', (fields, wrong) => {
    expect(readPayoutAccount({...typed, ...fields}).wrong).toEqual(wrong);
  });
});
