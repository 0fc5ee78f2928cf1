import {useState} from 'react';
import {refundTotal} from '../../../../domain/lifecycle/gateway';
import type {Payment, RefundStatus} from '../../../../domain/model/payment';
import {EmptyState, IconDisc, joined, List} from '../../../components';
import {useRefunds} from '../../../hooks/useConsole';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {RefundBadge} from '../bookings/Money';
import {Choice} from '../shell/controls';
import {Item} from '../shell/Item';
import {Pane} from '../shell/Pane';

const STATUSES: RefundStatus[] = ['failed', 'pending', 'done'];

function RefundItem({payment, now}: {payment: Payment; now: number}) {
  const {t, when} = useWords();
  const {bookingId, bookingCode, method, refunds, createdAt} = payment;
  const status = payment.refundStatus ?? 'done';
  return (
    <Item
      to={['Refund', {bookingId}]}
      picture={<IconDisc name="cash-refund" size={48} />}
      title={t('staff.refunds.line', {
        amount: refundTotal(payment, status),
        method: t(`common.method.${method}`),
      })}
      detail={joined(bookingCode, when.dayAndTime(refunds.at(-1)?.at ?? createdAt, now))}
      badge={<RefundBadge status={status} />}
    />
  );
}

export function RefundList() {
  const {t} = useWords();
  const now = useNow();
  const [status, setStatus] = useState<RefundStatus | null>(null);
  return (
    <Pane section="pushed" fixed title={t('staff.sections.Refunds')}>
      <List
        from={useRefunds(status ? [status] : STATUSES)}
        header={
          <Choice
            label={t('staff.show')}
            options={[null, ...STATUSES]}
            chosen={status}
            nameOf={each => t(`staff.refunds.${each ?? 'all'}`)}
            onChoose={setStatus}
          />
        }
        empty={
          <EmptyState
            drawing="cup"
            title={t('staff.refunds.empty')}
            body={t('staff.refunds.emptyBody')}
          />
        }
      >
        {payment => <RefundItem payment={payment} now={now} />}
      </List>
    </Pane>
  );
}
