import type {Links} from '.';

export type ProParams = {ProTabs: undefined};

export const PRO_LINKS: Links = {initialRouteName: 'ProTabs', screens: {ProTabs: ''}};
