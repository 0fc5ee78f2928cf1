import {collection, limit, orderBy, query} from 'firebase/firestore';
import {proCardSchema} from '../../domain/model/provider';
import type {Review} from '../../domain/model/rating';
import {paths} from '../../domain/paths';
import {db, docFeed, listFeed} from './feed';

export const proCardFeed = (id: string, saved: boolean) =>
  docFeed(paths.proCard(id), saved ? proCardSchema : undefined);

export const reviewsFeed = (id: string, count: number) =>
  listFeed<Review>(`reviews/${id}/${count}`, () =>
    query(collection(db(), 'proCards', id, 'reviews'), orderBy('week', 'desc'), limit(count)),
  );
