export type AccountParams = {Settings: undefined};

export const ACCOUNT_PATHS = {Settings: 'settings'};
