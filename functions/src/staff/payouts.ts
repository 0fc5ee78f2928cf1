import {stringify} from 'csv-stringify/sync';
import {AggregateField} from 'firebase-admin/firestore';
import type {Input} from '../../../domain/api';
import {jobCount, payoutId, type Payout} from '../../../domain/model/earnings';
import {notify} from '../../../domain/notify';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import {dayOf, type Day} from '../../../domain/time';
import type {Context, UserContext} from '../core/context';
import {list, readAll} from '../core/store';
import {accountProvider, weekHasEnded} from '../../../domain/console/payouts';
import {logged} from './logged';

export const markWeekPaid = (context: UserContext, paid: Input<'staff', 'markWeekPaid'>) =>
  logged(context, 'markWeekPaid', async ({records, load}) => {
    const {providerId, week, total, reference} = paid;
    const path = paths.payout(payoutId(providerId, week));
    await load(path, paths.provider(providerId));
    const payout = records.get(path);
    if (payout.paidAt) return payout.reference === reference ? null : refuse('weekAlreadyPaid');
    if (!weekHasEnded(week, records.now)) refuse('weekNotOver');
    if (payout.total !== total) refuse('weekTotalChanged', {total: payout.total});

    Object.assign(payout, {paidAt: records.now, reference});
    if (total > 0 && records.find(paths.provider(providerId))) {
      notify(records, providerId, 'weekPaid', null, total);
    }
    return {providerId, week, total};
  });

export async function weekTotals({db}: Context, {week}: {week: Day}) {
  const [all, unpaid] = await Promise.all([
    db
      .collection('payouts')
      .where('week', '==', week)
      .aggregate({sum: AggregateField.sum('total')})
      .get(),
    db
      .collection('payouts')
      .where('week', '==', week)
      .where('paidAt', '==', null)
      .aggregate({sum: AggregateField.sum('total')})
      .get(),
  ]);
  return {total: all.data().sum, unpaid: unpaid.data().sum};
}

const COLUMNS = [
  'Week of',
  'Pro',
  'Business',
  'Pay to',
  'Account name',
  'Account number',
  'Jobs',
  'Amount (PHP)',
  'Paid on',
  'Reference',
];

/** A spreadsheet would drop a number's leading zero, round a long one, and make "7-11" a date. */
const asText = (text?: string | null) => (text && /^[^\p{L}]/u.test(text) ? `'${text}` : text);

export async function payoutsCsv(context: Context, {week}: {week: Day}): Promise<string> {
  const payouts = await list<Payout>(context.db.collection('payouts').where('week', '==', week));
  const pros = await readAll(context, ...payouts.map(({providerId}) => paths.provider(providerId)));
  const rows = payouts.map(({providerId, earnings, total, paidAt, reference}) => {
    const pro = pros.find(paths.provider(providerId));
    const to = pro?.payoutAccount;
    return [
      week,
      ...[pro?.name, pro?.businessName, to && accountProvider(to), to?.holder, to?.number].map(
        asText,
      ),
      jobCount(earnings),
      total / 100,
      paidAt && dayOf(paidAt),
      asText(reference),
    ];
  });
  return stringify(rows, {
    header: true,
    columns: COLUMNS,
    bom: true,
    quoted_string: true,
    escape_formulas: true,
  });
}
