/** These two can be read before signing in. */
export const LEGAL_PATHS = {Terms: 'terms', Privacy: 'privacy'};

export const ACCOUNT_PATHS = {
  Settings: 'settings',
  ChangeProfile: 'account/profile',
  ChangePhone: 'account/phone',
  ChangeEmail: 'account/email',
  ChangePassword: 'account/password',
  DeleteAccount: 'delete-account',
  Help: 'help',
  Credits: 'credits',
  ...LEGAL_PATHS,
};

export type AccountParams = Record<keyof typeof ACCOUNT_PATHS, undefined>;
