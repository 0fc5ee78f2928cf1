import type {Links} from '.';

export type StaffParams = {Console: undefined};

export const STAFF_LINKS: Links = {initialRouteName: 'Console', screens: {Console: ''}};
