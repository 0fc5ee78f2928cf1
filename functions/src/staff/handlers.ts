import type {staffActions} from '../../../domain/api/staff';
import type {Handlers} from '../core/context';
import {closeCase, failingWork} from './cases';
import {saveCategory, setCommission} from './catalogue';
import {overview} from './overview';
import {markWeekPaid, payoutsCsv, weekTotals} from './payouts';
import {editPro, suspendPro, verifyPro} from './pros';
import {findBookings, findPros} from './search';
import {invite, removeStaff, withdrawInvitation} from './team';

export const staffHandlers: Handlers<typeof staffActions> = {
  closeCase,
  failingWork,
  findBookings,
  findPros,
  editPro,
  verifyPro,
  suspendPro,
  invite,
  withdrawInvitation,
  removeStaff,
  saveCategory,
  setCommission,
  weekTotals,
  payoutsCsv,
  markWeekPaid,
  overview,
};
