import type {Links} from '.';
import {referralPath} from '../../../domain/links';
import {LEGAL_PATHS} from './account';

export type AuthParams = {SignIn: {code?: string} | undefined; Code: undefined};

export const AUTH_LINKS: Links = {
  initialRouteName: 'SignIn',
  screens: {SignIn: {path: '', alias: [referralPath(':code')]}, Code: 'code', ...LEGAL_PATHS},
};
