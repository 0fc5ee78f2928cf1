import type {Input} from '../../../domain/api';
import {readHealthDate} from '../../../domain/console/healthDate';
import type {LogEntry} from '../../../domain/model/operations';
import {cardFieldsOf, type Provider} from '../../../domain/model/provider';
import {notify} from '../../../domain/notify';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import type {UserContext} from '../core/context';
import type {Unit} from '../core/store';
import {logged} from './logged';

async function changePro(
  context: UserContext,
  action: 'editPro' | 'verifyPro' | 'suspendPro',
  providerId: string,
  change: (pro: Provider, unit: Unit) => Promise<LogEntry['details'] | null>,
): Promise<void> {
  const path = paths.provider(providerId);
  await logged(context, action, async unit => {
    await unit.load(path);
    const pro = unit.records.get(path);
    const details = await change(pro, unit);
    unit.records.patch(paths.proCard(providerId), cardFieldsOf(pro));
    for (const bookingId of Object.keys(pro.holds)) {
      unit.records.owe({kind: 'proChanged', bookingId});
    }
    return details && {providerId, ...details};
  });
}

/** The ids without repeats. It refuses any that is not in the catalogue. */
export async function knownCategories({records, load}: Unit, ids: string[]): Promise<string[]> {
  await load(...ids.map(paths.category));
  return [...new Set(ids)].map(id => records.get(paths.category(id)).id);
}

export const editPro = (context: UserContext, edit: Input<'staff', 'editPro'>) =>
  changePro(context, 'editPro', edit.providerId, async (pro, unit) => {
    const {categoryIds, gender, healthDate} = edit;
    const facts = () => ({
      categoryIds: pro.categoryIds.join(' '),
      gender: pro.gender,
      healthDate: pro.healthCheckExpiresAt,
    });
    const before: LogEntry['details'] = facts();

    if (categoryIds) pro.categoryIds = await knownCategories(unit, categoryIds);
    if (gender !== undefined) pro.gender = gender;
    if (healthDate !== undefined) {
      pro.healthCheckExpiresAt = healthDate ? readHealthDate(healthDate, context.now) : null;
    }
    const changes = Object.entries(facts()).filter(([name, value]) => value !== before[name]);
    return changes.length > 0 ? Object.fromEntries(changes) : null;
  });

export const verifyPro = (context: UserContext, {providerId}: Input<'staff', 'verifyPro'>) =>
  changePro(context, 'verifyPro', providerId, async (pro, {records}) => {
    if (pro.verified) return null;
    if (!pro.hasPhoto) refuse('proHasNoPhoto');
    Object.assign(pro, {verified: true, suspended: false});
    notify(records, providerId, 'verified', null);
    return {};
  });

export const suspendPro = (
  context: UserContext,
  {providerId, reason}: Input<'staff', 'suspendPro'>,
) =>
  changePro(context, 'suspendPro', providerId, async (pro, {records}) => {
    if (pro.suspended) return null;
    Object.assign(pro, {verified: false, suspended: true});
    notify(records, providerId, 'suspended', null);
    return {reason};
  });
