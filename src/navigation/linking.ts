import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import {plainCode} from '../../domain/codes';
import {APP_SCHEME, referralPath} from '../../domain/links';
import type {Role} from '../../domain/model/user';
import {platform} from '../platform/current';
import {setSignInDraft, takeReferralCode} from '../store/signInDraft';
import type {Params} from './routes';
import {AUTH_LINKS} from './routes/auth';
import {CUSTOMER_LINKS} from './routes/customer';
import {PRO_LINKS} from './routes/pro';
import {STAFF_LINKS} from './routes/staff';

export type Audience = Role | 'signedOut';

const LINKS = {signedOut: AUTH_LINKS, customer: CUSTOMER_LINKS, pro: PRO_LINKS, staff: STAFF_LINKS};

/** A link that was opened while signed out, and that leads behind the sign-in. */
let waitingPath: string | null = null;
let someoneEntered = false;
let launched = false;

const REFERRAL_LINK = new RegExp(`^/?${referralPath('([^/?#]+)')}`);

function keepForLater(path: string): void {
  const code = REFERRAL_LINK.exec(path)?.[1];
  if (code) setSignInDraft({referralCode: plainCode(code)});
  else waitingPath = path;
}

export function linkingFor(audience: Audience): LinkingOptions<Params> {
  // A phone keeps reporting the link that launched the app, and only the first navigator takes it.
  const afterLaunch = launched && {getInitialURL: () => null};
  launched = true;
  return {
    ...afterLaunch,
    prefixes: [APP_SCHEME, platform().webUrl],
    config: LINKS[audience],
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (!state && audience === 'signedOut') keepForLater(path);
      return state;
    },
  };
}

/**
 * Where a waiting link leads, now that someone has signed in. It is followed once. A referral code
 * that no sign-up used counts as its link, so that an existing customer can still apply it.
 */
export function takeWaitingState(audience: Audience) {
  if (audience === 'signedOut') return undefined;
  const code = plainCode(takeReferralCode());
  const path = waitingPath ?? (code && referralPath(code));
  waitingPath = null;
  someoneEntered = true;
  return path ? getStateFromPath(path, LINKS[audience]) : undefined;
}

/** The screen that someone signed out on is not a link for the next person to follow. */
export function forgetLastScreen(): void {
  if (someoneEntered) waitingPath = null;
}
