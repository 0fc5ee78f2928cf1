import {useEffect, useState} from 'react';
import {SECOND} from '../../../domain/time';
import {timeText} from '../../../domain/timeText';
import type {Delivery} from '../../standIns/onStack';
import {tool} from '../tools';

export function Inbox() {
  const [deliveries, setDeliveries] = useState<Delivery[]>([]);
  useEffect(() => {
    const refresh = () => void tool('inbox').then(setDeliveries);
    refresh();
    const timer = setInterval(refresh, 2 * SECOND);
    return () => clearInterval(timer);
  }, []);

  return (
    <ul tabIndex={0}>
      {deliveries.length === 0 && <li>Nothing has been sent yet.</li>}
      {deliveries.map(({to, subject, text, at}, index) => (
        <li key={index}>
          <b>{`${timeText('en').time(at)} · ${subject ? `Mail to ${to}: ${subject}` : `SMS to ${to}`}`}</b>
          <p>{text}</p>
        </li>
      ))}
    </ul>
  );
}
