import {useState} from 'react';
import {ScrollView} from 'react-native';
import type {BookingMatch} from '../../../../domain/api/staff';
import {
  ALL_BOOKINGS,
  bookingFilterSchema,
  type BookingFilter,
} from '../../../../domain/console/filters';
import {Refusal} from '../../../../domain/refusal';
import {
  ArtTile,
  Chip,
  Column,
  EmptyState,
  joined,
  List,
  Loaded,
  PhaseBadge,
  Problem,
  RadioRow,
  Row,
  Sheet,
  useContentStyle,
} from '../../../components';
import {useAnswer} from '../../../hooks/useAction';
import {useBookingList} from '../../../hooks/useConsole';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {bookingFilter} from '../../../store/console';
import {Search} from '../shell/controls';
import {Item} from '../shell/Item';
import {Filters, Pane} from '../shell/Pane';
import {DaySheet} from './DaySheet';

const change = (part: Partial<BookingFilter>) =>
  bookingFilter.update(filter => ({...filter, ...part}));

function NoBookings({filter}: {filter: BookingFilter}) {
  const {t} = useWords();
  if (!filter.text && !filter.day && filter.state === 'all') {
    return (
      <EmptyState
        drawing="calendar"
        title={t('staff.bookings.empty')}
        body={t('staff.bookings.emptyBody')}
      />
    );
  }
  return (
    <EmptyState
      drawing="search"
      title={t('staff.bookings.noMatch')}
      body={t('staff.bookings.noMatchBody')}
      action={{label: t('staff.bookings.showAll'), onPress: () => change(ALL_BOOKINGS)}}
    />
  );
}

function Bookings({filter, match}: {filter: BookingFilter; match: BookingMatch | null}) {
  const {say, when} = useWords();
  const now = useNow();
  return (
    <List from={useBookingList(filter, match)} empty={<NoBookings filter={filter} />}>
      {booking => (
        <Item
          to={['Booking', {bookingId: booking.id}]}
          picture={<ArtTile art={booking.service.art} />}
          title={say(booking.service.name)}
          detail={joined(
            booking.code,
            when.dayAndTime(booking.scheduledAt, now),
            booking.customerName || booking.locality.city,
          )}
          badge={<PhaseBadge booking={booking} />}
        />
      )}
    </List>
  );
}

function FoundBookings({filter}: {filter: BookingFilter}) {
  const {explain} = useWords();
  const content = useContentStyle();
  const found = useAnswer('staff', 'findBookings', {text: filter.text});
  if (found.data) return <Bookings filter={filter} match={found.data} />;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
      {found.error instanceof Refusal ? (
        <Problem text={explain(found.error)} />
      ) : (
        <Loaded from={found}>{() => <NoBookings filter={filter} />}</Loaded>
      )}
    </ScrollView>
  );
}

export function BookingList() {
  const {t, when} = useWords();
  const now = useNow();
  const {value: filter, ready} = bookingFilter.useStore();
  const [sheet, setSheet] = useState<'state' | 'day' | null>(null);
  const {text, state, day} = filter;
  const close = () => setSheet(null);

  function pick(part: Partial<BookingFilter>) {
    change(part);
    close();
  }

  return (
    <Pane section="tab" fixed title={t('staff.sections.StaffBookings')}>
      <Filters>
        <Search
          label={t('staff.bookings.search')}
          sought={text}
          onSearch={words => change({...ALL_BOOKINGS, text: words})}
        />
        <Row wrap gap={8}>
          <Chip
            icon="filter-variant"
            label={t(`staff.bookings.states.${state}`)}
            onPress={() => setSheet('state')}
          />
          <Chip
            icon="calendar-blank-outline"
            label={day ? when.day(day, now) : t('staff.bookings.anyDay')}
            onPress={() => setSheet('day')}
          />
        </Row>
      </Filters>
      {ready &&
        (text ? <FoundBookings filter={filter} /> : <Bookings filter={filter} match={null} />)}

      {sheet === 'state' && (
        <Sheet title={t('staff.show')} onClose={close}>
          <Column role="radiogroup" aria-label={t('staff.show')}>
            {bookingFilterSchema.shape.state.options.map(each => (
              <RadioRow
                key={each}
                title={t(`staff.bookings.states.${each}`)}
                checked={each === state}
                onChange={() => pick({state: each})}
              />
            ))}
          </Column>
        </Sheet>
      )}
      {sheet === 'day' && (
        <DaySheet chosen={day} now={now} onPick={picked => pick({day: picked})} onClose={close} />
      )}
    </Pane>
  );
}
