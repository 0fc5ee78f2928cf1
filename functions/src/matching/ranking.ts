/** A category's available pros by score, read in pages that double in size. */
import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';
import type {Provider} from '../../../domain/model/provider';
import type {Context} from '../core/context';

const FIRST_PAGE = 6;

export interface RankingPage {
  pros: Provider[];
  /** Missing on the last page. */
  cursor?: QueryDocumentSnapshot;
}

/** Gives the pages in order, and reads only those that are not among the `known` yet. */
export function rankingOf({db}: Context, categoryId: string, known: RankingPage[]) {
  const byScore = db
    .collection('providers')
    .where('categoryIds', 'array-contains', categoryId)
    .where('verified', '==', true)
    .where('available', '==', true)
    .orderBy('score', 'desc');

  async function readPage(index: number): Promise<RankingPage> {
    const size = FIRST_PAGE * 2 ** Math.max(0, index - 1);
    const after = known[index - 1]?.cursor;
    const {docs} = await (after ? byScore.startAfter(after) : byScore).limit(size).get();
    return {pros: docs.map(doc => doc.data() as Provider), cursor: docs[size - 1]};
  }
  return async (index: number) => (known[index] ??= await readPage(index));
}
