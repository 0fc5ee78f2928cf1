import {useNavigation} from '@react-navigation/native';
import {isRequired, questionsFor} from '../../../../domain/answers';
import {Button, Card, Fact, ListRow} from '../../../components';
import {chooseAddress} from '../../../hooks/useAddresses';
import type {BookAgain} from '../../../hooks/useBookAgain';
import {saveDraft} from '../../../hooks/useDraft';
import type {RebookTerms} from '../../../hooks/useRebookTerms';
import {useWords} from '../../../hooks/useWords';
import type {Page} from './RebookForm';
import {useRebookWords} from './useRebookWords';

interface Props {
  again: BookAgain;
  terms: RebookTerms;
  onPage: (page: Page) => void;
  onClose: () => void;
}

/** Why a Book Again can't go ahead, and the way on: an ordinary booking at today's price. */
export function CannotRebook({again, terms, onPage, onClose}: Props) {
  const {t} = useWords();
  const navigation = useNavigation();
  const {source, address, answers, notes} = again;
  const {categoryId, variantId} = source.service;
  const words = useRebookWords(source, terms);
  const offered = terms.standing === 'retired' ? null : terms;

  function bookAfresh() {
    if (address) chooseAddress(address.id);
    if (offered) saveDraft(categoryId, {variantId, addOnIds: offered.addOnIds, answers, notes});
    const ready =
      offered &&
      !questionsFor(offered.category, variantId).some(each => each.health || isRequired(each));
    onClose();
    navigation.navigate('Service', {categoryId});
    if (ready) navigation.navigate('BookingForm', {categoryId});
  }

  return (
    <>
      <Card list tone="warning">
        <ListRow
          icon="calendar-remove-outline"
          tone="warning"
          title={words.availability}
          detail={t(offered ? 'rebook.anotherCan' : 'rebook.othersOffered')}
        />
      </Card>
      {offered && (
        <Card tone="muted" gap={8}>
          <Fact
            kind="amount"
            label={t('rebook.oldPrice', {name: words.first})}
            value={words.price}
          />
          <Fact
            kind="total"
            label={t('rebook.todaysPrice')}
            value={words.priceText(offered.today)}
          />
        </Card>
      )}
      <Button
        label={t(offered ? 'rebook.findAnother' : 'rebook.seeCategory')}
        onPress={bookAfresh}
      />
      {terms.standing === 'tooFar' && (
        <Button
          look="neutral"
          label={t('rebook.changeAddress')}
          onPress={() => onPage('address')}
        />
      )}
      {terms.standing === 'fullyBooked' && again.addOnIds.length > 0 && (
        <Button
          look="neutral"
          label={t('rebook.changeDetails')}
          onPress={() => onPage('details')}
        />
      )}
      {terms.standing === 'blocked' && (
        <Button
          look="neutral"
          label={t('rewards.blocked.title')}
          onPress={() => {
            onClose();
            navigation.navigate('BlockedPros');
          }}
        />
      )}
    </>
  );
}
