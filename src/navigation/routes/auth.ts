import type {Links} from '.';

export type AuthParams = {SignIn: undefined};

export const AUTH_LINKS: Links = {initialRouteName: 'SignIn', screens: {SignIn: ''}};
