import type {Links} from '.';
import {LEGAL_PATHS} from './account';

export type AuthParams = {SignIn: undefined; Code: undefined};

export const AUTH_LINKS: Links = {
  initialRouteName: 'SignIn',
  screens: {SignIn: '', Code: 'code', ...LEGAL_PATHS},
};
