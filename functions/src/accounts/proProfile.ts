import type {Input} from '../../../domain/api';
import {cardFieldsOf} from '../../../domain/model/provider';
import {publicName} from '../../../domain/names';
import {paths} from '../../../domain/paths';
import type {UserContext} from '../core/context';
import {transact} from '../core/store';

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
    pro.name = publicName(user.name);
    pro.businessName = profile.businessName;
    pro.hasPhoto = user.photo !== null;
    records.put(paths.proCard(id), {...cardFieldsOf(pro), photo: user.photo});
  });
