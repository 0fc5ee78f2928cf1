import type {Input} from '../../../domain/api';
import {cardFieldsOf, type Provider} from '../../../domain/model/provider';
import type {User} from '../../../domain/model/user';
import {publicName} from '../../../domain/names';
import {paths} from '../../../domain/paths';
import type {Records} from '../../../domain/records';
import type {UserContext} from '../core/context';
import {transact} from '../core/store';

/** Brings a pro's record and public card in step with their name and photo. */
export function publishProfile(records: Records, user: User, pro: Provider): void {
  pro.name = publicName(user.name);
  pro.hasPhoto = user.photo !== null;
  records.put(paths.proCard(pro.id), {...cardFieldsOf(pro), photo: user.photo});
}

/** A null photo keeps the one there is, since a verified pro must have one. */
export const saveProProfile = (
  context: UserContext,
  profile: Input<'accounts', 'saveProProfile'>,
) =>
  transact(context, async ({records, load}) => {
    const {id} = context.user;
    await load(paths.user(id), paths.provider(id));
    const user = records.get(paths.user(id));
    const pro = records.get(paths.provider(id));
    user.name = profile.name;
    user.photo = profile.photo ?? user.photo;
    pro.businessName = profile.businessName;
    publishProfile(records, user, pro);
  });
