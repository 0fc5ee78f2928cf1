import {initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {REGION} from '../../domain/api/region';
import type {Settings} from '../config/settings';
import type {FirebaseConnection} from './types';

export function connectFirebase(
  options: Settings['firebase'],
  persistence: Persistence,
): FirebaseConnection {
  const app = initializeApp(options);
  return {
    // Unlike getAuth, this leaves out the pop-up resolver and the iframe that it loads.
    auth: initializeAuth(app, {persistence}),
    db: getFirestore(app),
    functions: getFunctions(app, REGION),
  };
}
