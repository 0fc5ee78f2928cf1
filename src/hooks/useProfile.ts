import {nameSchema} from '../../domain/model/user';
import {MAX_NAME_LENGTH} from '../../domain/policy';
import {refuse} from '../../domain/refusal';
import {call} from '../services/api';
import {inTime} from '../services/feed';
import {updateUser} from '../services/session';
import {useSession} from '../store/session';
import {setSignInDraft} from '../store/signInDraft';
import {useAction} from './useAction';
import {useUser} from './useUser';

const checkedName = (typed: string): string =>
  nameSchema.safeParse(typed).data ??
  (typed.trim() ? refuse('tooLong', {field: 'name', max: MAX_NAME_LENGTH}) : refuse('nameMissing'));

/** For a pro this serves only the welcome, since their own Profile has more to it. */
export function useSaveProfile() {
  const {id, role} = useUser();
  return useAction(async (typedName: string, photo: string | null) => {
    const profile = {name: checkedName(typedName), photo};
    if (role === 'pro') await call('accounts', 'saveProProfile', {...profile, businessName: ''});
    else await inTime(updateUser(id, profile));
  });
}

/** The name is saved first, since a referral tells the friend who has joined. */
export function useWelcome(onClaimed: () => void) {
  const save = useSaveProfile();
  const claim = useAction((code: string) =>
    call('rewards', 'claimReferral', {code}).then(onClaimed),
  );

  async function finish(name: string, code: string) {
    useSession.setState({welcoming: true});
    if (!(await save.run(name, null))) return;
    if (code.trim() && !(await claim.run(code))) return;
    setSignInDraft({referralCode: ''});
    useSession.setState({welcoming: false});
  }
  return {save, claim, finish};
}
