import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import {Linking, Platform} from 'react-native';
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

const REFERRAL_LINK = new RegExp(`^/?${referralPath('([^/?#]+)')}`);

function keepForLater(path: string): void {
  const code = REFERRAL_LINK.exec(path)?.[1];
  if (code) setSignInDraft({referralCode: plainCode(code)});
  else waitingPath = path;
}

export type LaunchLink = () => Promise<string | null> | null;

/** A phone repeats the link that started the app, also to the next user and after a crash on it. */
export function launchLinkOnce(): LaunchLink {
  let taken = false;
  return () => {
    if (taken) return null;
    taken = true;
    return Linking.getInitialURL();
  };
}

export function linkingFor(audience: Audience, launchLink: LaunchLink): LinkingOptions<Params> {
  return {
    prefixes: [APP_SCHEME, platform().webUrl],
    config: LINKS[audience],
    getInitialURL: launchLink,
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

/** A browser's address still names the screen that someone signed out on. It is no link to follow. */
export function forgetLastScreen(): void {
  if (someoneEntered && Platform.OS === 'web') waitingPath = null;
}
