import {collection, orderBy, query} from 'firebase/firestore';
import {categorySchema} from '../../domain/model/catalogue';
import {db, listFeed} from './feed';

export const catalogueFeed = listFeed(
  'categories',
  () => query(collection(db(), 'categories'), orderBy('sortOrder')),
  categorySchema,
);
