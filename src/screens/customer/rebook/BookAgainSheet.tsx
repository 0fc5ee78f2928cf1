import {useState} from 'react';
import {questionsFor} from '../../../../domain/answers';
import {canBeAsked} from '../../../../domain/matching';
import type {Booking} from '../../../../domain/model/booking';
import {Column, Loaded, ProAvatar, RatingLine, Row, Sheet, Text} from '../../../components';
import {useAddresses} from '../../../hooks/useAddresses';
import {useArrivals} from '../../../hooks/useArrivals';
import {useBookAgain, type RebookChanges} from '../../../hooks/useBookAgain';
import {useProCard} from '../../../hooks/useProCard';
import {useWords} from '../../../hooks/useWords';
import {AddressList} from '../order/AddressChoice';
import {HealthSheet} from '../order/HealthSheet';
import {FavouriteHeart} from '../pros/FavouriteHeart';
import {CannotRebook} from './CannotRebook';
import {RebookDetailsSheet} from './RebookDetailsSheet';
import {RebookFooter, RebookForm, type Page} from './RebookForm';
import {useRebookWords} from './useRebookWords';

interface Props {
  source: Booking;
  changes: RebookChanges;
  onClose: () => void;
}

export function BookAgainSheet({source, changes, onClose}: Props) {
  const {t} = useWords();
  const [page, setPage] = useState<Page | null>(null);
  const again = useBookAgain(source, changes, onClose);
  const card = useProCard(source.providerId).data;
  const terms = again.terms.data;
  const {first} = useRebookWords(source, terms);
  const offered = terms?.standing === 'retired' ? undefined : terms;
  const open = offered && canBeAsked(offered.standing) ? offered : undefined;
  const back = () => setPage(null);
  function choose(addressId: string) {
    again.change({addressId});
    back();
  }
  useArrivals(useAddresses().data, ({id}) => page === 'address' && choose(id));

  if (page === 'details') return <RebookDetailsSheet again={again} onClose={back} />;
  if (page === 'address') {
    return (
      <Sheet title={t('booking.address.title')} onClose={back}>
        <AddressList chosen={again.address} onChoose={choose} />
      </Sheet>
    );
  }

  const health = open
    ? questionsFor(open.category, open.variant.id).filter(question => question.health)
    : [];
  if (page === 'health' && open) {
    return (
      <HealthSheet
        questions={health}
        service={open.service}
        answers={again.answers}
        progress={again.submit}
        onChange={answers => again.change({answers})}
        onDone={answers => again.pay(open, answers).then(booked => booked || back())}
        onClose={back}
      />
    );
  }

  const title = source.providerName ? t('rebook.title', {name: first}) : t('rebook.open');
  const header = (
    <Row gap={10}>
      <ProAvatar id={source.providerId} name={source.providerName ?? ''} size={52} />
      <Column grow>
        <Text kind="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {card && (
          <RatingLine pro={card} more={offered && t('rebook.visits', {count: offered.visits})} />
        )}
      </Column>
      {card && <FavouriteHeart providerId={card.id} />}
    </Row>
  );
  const footer = open && (
    <RebookFooter
      again={again}
      terms={open}
      onPay={() => (health.length > 0 ? setPage('health') : again.pay(open))}
    />
  );

  return (
    <Sheet title={title} header={header} footer={footer} onClose={onClose}>
      <Loaded from={again.terms}>
        {loaded =>
          open ? (
            <RebookForm again={again} terms={open} onPage={setPage} />
          ) : (
            <CannotRebook again={again} terms={loaded} onPage={setPage} onClose={onClose} />
          )
        }
      </Loaded>
    </Sheet>
  );
}
