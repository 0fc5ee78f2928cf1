import {Fragment} from 'react';
import type {Service} from '../../../../domain/model/booking';
import type {AddOn} from '../../../../domain/model/catalogue';
import {formatPesos} from '../../../../domain/money';
import {Card, CheckRow, Divider, joined, Notice, Section, SwitchRow} from '../../../components';
import {useWords} from '../../../hooks/useWords';

interface Props {
  addOns: AddOn[];
  chosen: string[];
  onChange: (addOnIds: string[]) => void;
}

export function AddOns({addOns, chosen, onChange}: Props) {
  const {t, say, when} = useWords();
  if (addOns.length === 0) return null;
  return (
    <Section title={t('booking.addOns')}>
      <Card list>
        {addOns.map(({id, name, covers, price, minutes}, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <CheckRow
              title={say(name)}
              detail={joined(minutes > 0 && `+${when.length(minutes)}`, say(covers))}
              value={formatPesos(price)}
              checked={chosen.includes(id)}
              onChange={on => onChange(on ? [...chosen, id] : chosen.filter(other => other !== id))}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

/** Names those of `addOns` that `service` has had to leave out. */
export function DroppedAddOns({addOns, service}: {addOns: Service['addOns']; service: Service}) {
  const {t, say} = useWords();
  const names = addOns
    .filter(({id}) => !service.addOns.some(kept => kept.id === id))
    .map(({name}) => say(name))
    .join(', ');
  return <Notice tone="warning" text={names && t('rebook.dropped', {names})} />;
}

interface SameDayProps {
  /** Null where same-day means a visit today. */
  returnHours: {standard: number; sameDay: number} | null;
  surcharge: number;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function SameDaySwitch({returnHours, surcharge, on, onChange}: SameDayProps) {
  const {t} = useWords();
  return (
    <SwitchRow
      icon="lightning-bolt"
      tone="success"
      title={returnHours ? t('booking.sameDay.return', returnHours) : t('booking.sameDay.visit')}
      detail={t(returnHours ? 'booking.sameDay.returnDetail' : 'booking.sameDay.visitDetail', {
        surcharge,
        ...returnHours,
      })}
      checked={on}
      onChange={onChange}
    />
  );
}
