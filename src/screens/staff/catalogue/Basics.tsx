import {CATEGORY_LISTS} from '../../../../domain/console/categoryChecks';
import {ARTS} from '../../../../domain/model/catalogue';
import {SLOT_MINUTES} from '../../../../domain/policy';
import {DAY, MINUTE} from '../../../../domain/time';
import {ArtTile, ChipGroup, Notice, Touchable} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import {themed} from '../../../theme';
import {Stepper} from '../shell/controls';
import {Labelled, Pair, SwitchField, useField, WholeField, WordingField} from './fields';

function DrawingField() {
  const styles = useStyles();
  const {t} = useWords();
  const {label, value, onChangeText} = useField('art');
  return (
    <Labelled field="art">
      <ChipGroup label={label}>
        {ARTS.map(art => (
          <Touchable
            key={art}
            role="radio"
            aria-checked={art === value}
            aria-label={t(`staff.drawings.${art}`)}
            onPress={() => onChangeText(art)}
            style={[styles.ring, art === value && styles.chosen]}
          >
            <ArtTile art={art} />
          </Touchable>
        ))}
      </ChipGroup>
    </Labelled>
  );
}

export function Basics() {
  const {t} = useWords();
  return (
    <>
      <WordingField field="name" />
      {(['shortName', 'headline', 'blurb', 'workLabel'] as const).map(field => (
        <WordingField key={field} field={field} hint={t(`staff.hints.${field}`)} />
      ))}
      <DrawingField />
      <WholeField field="sortOrder" hint={t('staff.hints.sortOrder')} />
      <SwitchField field="active" hint={t('staff.hints.active')} />
    </>
  );
}

function TimeField({field}: {field: string}) {
  const {label, value, onChangeText} = useField(field);
  const minute = Number(value);
  const move = (by: number) => () => onChangeText(String(minute + by));
  return (
    <Labelled field={field}>
      <Stepper
        label={label}
        value={useWords().when.clock(minute)}
        onEarlier={minute > 0 && move(-SLOT_MINUTES)}
        onLater={minute < DAY / MINUTE && move(SLOT_MINUTES)}
      />
    </Labelled>
  );
}

export function Hours() {
  const {t} = useWords();
  const returns = useField('returns').value === 'true';
  return (
    <>
      <Pair>
        <TimeField field="firstStart" />
        <TimeField field="latestEnd" />
      </Pair>
      <SwitchField field="returns" hint={t('staff.hints.returns')} />
      {returns && (
        <Pair>
          <WholeField field="returnHours.standard" />
          <WholeField field="returnHours.sameDay" />
        </Pair>
      )}
    </>
  );
}

export const Lists = () => (
  <>
    <Notice text={useWords().t('staff.hints.lists')} />
    {CATEGORY_LISTS.map(field => (
      <WordingField list key={field} field={field} />
    ))}
  </>
);

const useStyles = themed(({colours}) => ({
  ring: {padding: 3, borderWidth: 2, borderRadius: 18, borderColor: 'transparent'},
  chosen: {borderColor: colours.primary},
}));
