import {addDoc, collection, limit, onSnapshot, query, where} from 'firebase/firestore';
import {callPath, type Call, type IceCandidate} from '../../domain/model/call';
import {db, docFeed, listFeed} from './feed';

/** A phone finds a few for each of its networks. */
const MAX_CANDIDATES = 100;

export const ringingFeed = (uid: string) =>
  listFeed<Call>('ringing', () =>
    query(
      collection(db(), 'calls'),
      where('calleeId', '==', uid),
      where('status', '==', 'ringing'),
      limit(1),
    ),
  );

export const callFeed = (id: string) => docFeed(callPath(id));

export const sendCandidate = (callId: string, candidate: IceCandidate): Promise<unknown> =>
  addDoc(collection(db(), 'calls', callId, 'candidates'), candidate);

export const watchCandidates = (
  callId: string,
  senderId: string,
  onCandidate: (candidate: string) => void,
  onError: (error: unknown) => void,
): (() => void) =>
  onSnapshot(
    query(
      collection(db(), 'calls', callId, 'candidates'),
      where('senderId', '==', senderId),
      limit(MAX_CANDIDATES),
    ),
    snapshot => {
      for (const {type, doc} of snapshot.docChanges()) {
        if (type === 'added') onCandidate(doc.get('candidate'));
      }
    },
    onError,
  );
