import {memo} from 'react';
import {addressText, type Address} from '../../../../domain/model/address';
import type {Service} from '../../../../domain/model/booking';
import {spanOf} from '../../../../domain/slots';
import {ArtTile, Caption, Column, Divider, IconLine, Row, Text} from '../../../components';
import {useWords} from '../../../hooks/useWords';

interface Props {
  service: Service;
  detail?: string;
  scheduledAt: number | null;
  returnBy: number | null;
  address?: Address | null;
  notes?: string;
}

/** What, when and where, for the inside of a card. */
export const Summary = memo(function Summary({
  service,
  detail,
  scheduledAt,
  returnBy,
  address,
  notes,
}: Props) {
  const {t, say, when} = useWords();
  const timeText = (start: number) =>
    returnBy
      ? t('booking.pickUpAt', {time: when.dayAndTime(start)})
      : t('common.span', {from: when.dayAndTime(start), to: when.time(spanOf(start, service).end)});
  return (
    <>
      <Row>
        <ArtTile art={service.art} />
        <Column grow>
          <Text kind="strong">{say(service.name)}</Text>
          <Caption>
            {detail ||
              service.addOns.map(({name}) => say(name)).join(', ') ||
              say(service.categoryName)}
          </Caption>
        </Column>
      </Row>
      <Divider />
      {scheduledAt !== null && <IconLine icon="calendar-outline" text={timeText(scheduledAt)} />}
      {returnBy !== null && (
        <IconLine
          icon="moped-outline"
          text={t('booking.backBy', {time: when.dayAndTime(returnBy)})}
        />
      )}
      {address && <IconLine icon="map-marker-outline" text={addressText(address)} />}
      {!!notes?.trim() && <IconLine icon="note-text-outline" text={notes.trim()} />}
    </>
  );
});
