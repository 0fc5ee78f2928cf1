import {isAt, pickPlace} from '../../../../domain/addressDraft';
import type {PlaceMatch} from '../../../../domain/api/places';
import {MAX_ADDRESS_LENGTH} from '../../../../domain/policy';
import {Card, Column, Field, fits, Link, Notice, RadioRow} from '../../../components';
import type {AddressEditor} from '../../../hooks/useAddressDraft';
import {useWords} from '../../../hooks/useWords';
import {useOnline} from '../../../store/connection';

const namesOf = ({street, area, city}: PlaceMatch) =>
  [street, area, city].filter(name => name !== undefined);

export const placeText = (match: PlaceMatch): string => namesOf(match).join(', ');

interface Props {
  editor: AddressEditor;
  /** Save was pressed, so what is missing is now a fault. */
  tried: boolean;
}

function Suggestions({
  editor: {draft, edit},
  matches,
}: {
  editor: AddressEditor;
  matches: PlaceMatch[];
}) {
  const {t} = useWords();
  return (
    <Card list role="radiogroup" aria-label={t('address.text.suggestions')}>
      {matches.map(match => {
        const [title = '', ...rest] = namesOf(match);
        return (
          <RadioRow
            key={placeText(match)}
            icon="map-marker-outline"
            title={title}
            detail={rest.join(', ')}
            checked={isAt(draft, match)}
            onChange={() => edit(pickPlace(match))}
          />
        );
      })}
    </Card>
  );
}

/** What the search makes of the text as it now stands. */
function Reading({editor, tried}: Props) {
  const {draft, search, verdict} = editor;
  const {t, explain} = useWords();
  const online = useOnline();
  const blocking = tried && !draft.pin;
  const look = blocking ? ({tone: 'danger'} as const) : {bare: true};

  if (!draft.text.trim()) return <Notice bare text={t('address.text.hint')} />;
  if (!search.data) {
    return online && search.error ? (
      <Notice tone="warning" text={explain(search.error)}>
        <Link label={t('common.retry')} onPress={search.retry} />
      </Notice>
    ) : (
      <Notice
        bare
        icon="magnify"
        text={t(online ? 'address.text.looking' : 'address.text.offline')}
      />
    );
  }

  const {matches} = search.data;
  if (search.data.verdict === 'inside' && matches[0]) {
    return (
      <Notice
        bare
        tone={verdict.typedElsewhere ? 'muted' : 'success'}
        icon="map-marker-check-outline"
        text={t('address.text.found', {place: placeText(matches[0])})}
      />
    );
  }
  const settledByPin =
    draft.pinnedBy === 'customer' && matches.some(({city}) => verdict.cities.includes(city));
  if (settledByPin || matches.length === 0) {
    return <Notice {...look} text={t(draft.pin ? 'address.text.kept' : 'address.text.unknown')} />;
  }
  return (
    <>
      <Notice
        {...look}
        text={t(matches.length > 1 ? 'address.text.several' : 'address.text.unsure')}
      />
      <Suggestions editor={editor} matches={matches} />
    </>
  );
}

export function AddressText({editor, tried}: Props) {
  const {draft, search, verdict, edit} = editor;
  const {t} = useWords();
  // A building or a street can be named after a place in the provinces.
  const outside = t(verdict.locality ? 'address.text.readsOutside' : 'refusals.outsideArea');
  const missing = tried && !draft.text.trim() && t('address.text.missing');
  const error = search.data?.verdict === 'outside' ? outside : missing || null;
  return (
    <Column gap={8}>
      <Field
        label={t('address.text.label')}
        placeholder={t('address.text.example')}
        multiline
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        limit={MAX_ADDRESS_LENGTH}
        value={draft.text}
        onChangeText={text => edit({text})}
        error={error}
      />
      {!error && fits(draft.text, MAX_ADDRESS_LENGTH) && <Reading editor={editor} tried={tried} />}
    </Column>
  );
}
