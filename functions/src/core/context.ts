import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type * as z from 'zod';
import type {Action, OutputOf} from '../../../domain/api/action';
import type {User} from '../../../domain/model/user';
import type {Task, Work} from '../../../domain/model/work';
import type {Records} from '../../../domain/records';
import type {RankingPage} from '../matching/ranking';
import type {Ports} from './ports';
import type {TakeTurn} from './turns';

/** `standing` means that a transaction will remove the task when it is no longer owed. */
export type TaskHandler<K extends Task['kind']> = (
  context: Context,
  work: Work<Extract<Task, {kind: K}>>,
) => Promise<void | 'standing'>;

export interface Context {
  db: Firestore;
  auth: Auth;
  ports: Ports;
  tasks: {[K in Task['kind']]: TaskHandler<K>};
  takeTurn: TakeTurn<RankingPage>;
  /** Told when a transaction has committed, before its outside work begins. */
  onCommit?: (records: Records) => void;
  now: number;
}

/** Who is calling, as Firebase has verified it. `authTime` is in epoch seconds. */
export interface Caller {
  session: {uid: string; authTime: number} | null;
  ip: string;
}

type Known<Who> = Who extends 'anyone'
  ? Caller
  : Who extends 'signedIn'
    ? Caller & {session: NonNullable<Caller['session']>}
    : Caller & {user: User};

export type UserContext = Context & {user: User};

export type Handlers<Actions extends Record<string, Action>> = {
  [Name in keyof Actions]: (
    context: Context & Known<Actions[Name]['who']>,
    input: z.output<Actions[Name]['input']>,
  ) => Promise<OutputOf<Actions[Name]>>;
};
