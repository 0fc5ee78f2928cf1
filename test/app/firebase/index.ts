/** Imported first, this puts the real app and the real server on one Firebase in memory. */
jest.mock('firebase/app', () => require('./appSdk'));
jest.mock('firebase/auth', () => require('./appSdk'));
jest.mock('firebase/firestore', () => require('./appSdk'));
jest.mock('firebase/functions', () => require('./appSdk'));
jest.mock('firebase-admin/app', () => require('./serverSdk'));
jest.mock('firebase-admin/auth', () => require('./serverSdk'));
jest.mock('firebase-admin/firestore', () => require('./serverSdk'));
jest.mock('firebase-functions/logger', () => ({write: entry => console.error(entry)}));

export {serverIdle, signIn} from './appSdk';
export {forgetDocuments} from './documents';
