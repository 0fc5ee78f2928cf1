import {useNavigation} from '@react-navigation/native';
import {loggedSchema, type Logged} from '../../../../domain/console/log';
import type {LogEntry} from '../../../../domain/model/operations';
import {EmptyState, joined, List, ListRow, type IconName} from '../../../components';
import {useCategoryNames, useLog, useNames} from '../../../hooks/useConsole';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {weekText} from '../money/PayoutPane';
import {Pane} from '../shell/Pane';

const ICONS: Record<Logged['action'], IconName> = {
  assign: 'account-arrow-right-outline',
  cancelBooking: 'calendar-remove-outline',
  completeBooking: 'calendar-check-outline',
  refund: 'cash-refund',
  retryMoney: 'refresh',
  settleByHand: 'hand-coin-outline',
  closeCase: 'comment-check-outline',
  editPro: 'account-edit-outline',
  verifyPro: 'check-decagram-outline',
  suspendPro: 'account-cancel-outline',
  invite: 'email-outline',
  withdrawInvitation: 'email-remove-outline',
  removeStaff: 'account-remove-outline',
  saveCategory: 'tag-outline',
  setCommission: 'percent-outline',
  markWeekPaid: 'wallet-outline',
  other: 'history',
};

function LogLine({entry, now}: {entry: LogEntry; now: number}) {
  const words = useWords();
  const {t, when} = words;
  const navigation = useNavigation();
  const categoryNames = useCategoryNames();
  const {action, details} = loggedSchema.parse(entry);
  const {
    bookingId,
    providerId,
    userId,
    categoryId,
    categoryIds,
    week,
    role,
    kind,
    payout,
    gender,
    healthDate,
    reason,
  } = details;
  const personId = providerId ?? userId;
  const nameOf = useNames([entry.staffId, personId]);

  const title = t(`staff.log.${details.revision === 1 ? 'addCategory' : action}`, {
    ...details,
    staff: nameOf(entry.staffId),
    name: personId && nameOf(personId),
    category: categoryId && categoryNames([categoryId]),
    invitee: role && t(`staff.log.invitee.${role}`),
  });
  const detail = joined(
    when.dayAndTime(entry.at, now),
    kind && t(`staff.cases.${kind}.name`),
    week && weekText(words, week),
    payout !== undefined && t('staff.log.payout', {payout}),
    categoryIds !== undefined && categoryNames(categoryIds.split(' ')),
    gender !== undefined && `${t('staff.pros.gender')}: ${t(`staff.genders.${gender ?? 'none'}`)}`,
    healthDate && t('staff.log.health', {date: when.dateWithYear(healthDate)}),
    healthDate === null && t('staff.obstacles.healthLapsed'),
    reason && t('staff.quoted', {text: reason}),
  );
  const open = bookingId
    ? () => navigation.navigate('Booking', {bookingId})
    : providerId
      ? () => navigation.navigate('StaffPro', {providerId})
      : undefined;

  return <ListRow light icon={ICONS[action]} title={title} detail={detail} onPress={open} />;
}

export function LogPane() {
  const {t} = useWords();
  const now = useNow();
  return (
    <Pane fixed title={t('staff.settings.StaffLog.title')}>
      <List
        from={useLog()}
        empty={
          <EmptyState drawing="cup" title={t('staff.log.empty')} body={t('staff.log.emptyBody')} />
        }
      >
        {entry => <LogLine entry={entry} now={now} />}
      </List>
    </Pane>
  );
}
