import {collection, deleteDoc, doc, limit, orderBy, query, setDoc} from 'firebase/firestore';
import {addressSchema, type Address} from '../../domain/model/address';
import {paths} from '../../domain/paths';
import {MAX_ADDRESSES} from '../../domain/policy';
import {db, inTime, listFeed} from './feed';

export const addressesFeed = (uid: string) =>
  listFeed(
    'addresses',
    () =>
      query(collection(db(), 'users', uid, 'addresses'), orderBy('label'), limit(MAX_ADDRESSES)),
    addressSchema,
  );

export const saveAddress = (uid: string, address: Address) =>
  inTime(setDoc(doc(db(), paths.address(uid, address.id)), address));

export const removeAddress = (uid: string, id: string) =>
  inTime(deleteDoc(doc(db(), paths.address(uid, id))));
