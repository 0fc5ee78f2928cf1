import {paths} from '../../domain/paths';
import {editOf, logOf, unmatched} from '../support/consoleSteps';
import {freshWorld} from '../support/serverWorld';

const world = freshWorld();
const week = '2027-01-04';
let tess, bea;
beforeEach(async () => {
  [tess, bea] = await Promise.all([world.staff(), world.customer(), world.pro()]);
});

const staff = (action, input) => tess.call('staff', action, input);

async function refund(bookingId, amount, payout) {
  const [{id: paymentId}] = await world.payments(bookingId);
  await staff('refund', {
    bookingId,
    paymentId,
    requestId: 'one',
    amount,
    payout,
    reason: 'A room was skipped.',
  });
}

describe('saving a category', () => {
  const save = async change => staff('saveCategory', await editOf(world, 'laundry', change));
  const priced =
    price =>
    ({variants}) =>
      Object.assign(variants[0], {priceMin: price, priceMax: price});
  const stored = () => world.get(paths.category('laundry'));

  test('prices new bookings, and leaves earlier ones and the questions alone', async () => {
    const book = async () => world.book(bea, {variantId: 'laundry-fold-5kg'});
    const [earlier, {questions}] = [await book(), await stored()];
    await save(category => priced(399_00)(Object.assign(category, {questions: []})));
    expect((await world.booking(await book())).total).toBe(399_00);
    expect((await world.booking(earlier)).total).toBe(380_00);
    expect(await stored()).toMatchObject({questions, revision: 2});
  });

  test('lets one of two editors win, and takes the winner’s repeat quietly', async () => {
    const edits = await Promise.all(
      [399_00, 420_00].map(price => editOf(world, 'laundry', priced(price))),
    );
    const results = await Promise.allSettled(edits.map(edit => staff('saveCategory', edit)));
    expect(results.flatMap(({reason}) => reason?.code ?? [])).toEqual(['categoryChanged']);
    const winner = edits[results.findIndex(({reason}) => !reason)];
    await staff('saveCategory', winner);
    expect(await stored()).toMatchObject({...winner, revision: 2});
    expect(await logOf(world)).toHaveLength(1);
  });

  test('refuses deletions and what makes no sense, and changes nothing', async () => {
    const before = await stored();
    await expect(save(({variants}) => variants.pop())).toBeRefused('partDeleted');
    await expect(save(({addOns}) => addOns.pop())).toBeRefused('partDeleted');
    await expect(save(({name}) => (name.fil = ' '))).toBeRefused('bothLanguages');
    await expect(save(priced(0))).toBeRefused('priceOutOfBounds');
    await expect(save(({variants}) => variants.push(variants[0]))).toBeRefused('badInput');
    await expect(
      save(category => Object.assign(category, {revision: 0, active: false})),
    ).toBeRefused('categoryChanged');
    expect(await stored()).toEqual(before);
  });
});

test('a new commission applies to new bookings only', async () => {
  const earlier = await world.book(bea);
  await staff('setCommission', {commissionPercent: 17.5});
  expect((await world.booking(await world.book(bea))).payout).toBe(825_00);
  expect((await world.booking(earlier)).payout).toBe(800_00);
  expect(await logOf(world)).toMatchObject([{details: {from: 20, to: 17.5}}]);
});

describe("a pro's week", () => {
  const markPaid = (total, reference = 'GC-1') =>
    staff('markWeekPaid', {providerId: 'liza', week, total, reference});

  test('is marked paid once, after its Sunday, at the total that staff saw', async () => {
    const bookingId = await world.completed(bea);
    await world.goTo('Sun 23:59');
    await expect(markPaid(800_00)).toBeRefused('weekNotOver');
    await world.goTo('Mon 00:00');
    await refund(bookingId, 200_00, 640_00);
    await expect(markPaid(800_00)).toBeRefused('weekTotalChanged', {total: 640_00});
    expect(await staff('weekTotals', {week})).toEqual({total: 640_00, unpaid: 640_00});

    await markPaid(640_00);
    await markPaid(640_00);
    await expect(markPaid(640_00, 'GC-2')).toBeRefused('weekAlreadyPaid');
    expect(await staff('weekTotals', {week})).toEqual({total: 640_00, unpaid: 0});
    expect((await world.newsFor('liza')).filter(kind => kind === 'weekPaid')).toHaveLength(1);
  });

  test('goes into a CSV in which names and account numbers stay text', async () => {
    await world.completed(bea);
    await world.db.doc(paths.provider('liza')).update({
      businessName: '=SUM(1,2)',
      payoutAccount: {
        kind: 'bank',
        bank: '7-11',
        holder: 'Peña, "Liza"',
        number: '0012345678901234567',
      },
    });
    const [header, row] = (await staff('payoutsCsv', {week})).split('\n');
    expect(header).toMatch(/^\ufeff"Week of","Pro",/);
    expect(row).toBe(
      `"2027-01-04","Liza M.","'=SUM(1,2)","'7-11","Peña, ""Liza""","'0012345678901234567",1,800,,`,
    );
  });
});

test('the overview counts by Manila day, with takings less refunds', async () => {
  const first = await world.completed(bea);
  await world.completed(bea);
  await refund(first, 250_00, 800_00);
  await world.goTo('Mon 00:10');
  await unmatched(world, bea);

  const {periods, ...rates} = await staff('overview', {by: 'day'});
  expect(rates).toEqual({matched: 2, unmatched: 1, completed: 2, repeated: 1});
  expect(periods.slice(3)).toEqual([
    {first: '2027-01-08', bookings: 1, takings: 0},
    {first: '2027-01-09', bookings: 1, takings: 750_00},
    {first: '2027-01-10', bookings: 0, takings: 1000_00},
    {first: '2027-01-11', bookings: 1, takings: 0},
  ]);
  expect((await staff('overview', {by: 'week'})).periods.slice(4)).toEqual([
    {first: week, bookings: 2, takings: 1750_00},
    {first: '2027-01-11', bookings: 1, takings: 0},
  ]);
});
