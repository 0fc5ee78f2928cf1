import {genderSchema} from '../../../../domain/model/basics';
import type {Provider} from '../../../../domain/model/provider';
import {Caption, Loaded, Section} from '../../../components';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {useWords} from '../../../hooks/useWords';
import {Choice, Choices} from '../shell/controls';

export type Work = Pick<Provider, 'categoryIds' | 'gender'>;

/** What decides which jobs a pro is matched with. */
export function WorkFields({
  work,
  onChange,
}: {
  work: Work;
  onChange: (part: Partial<Work>) => void;
}) {
  const {t, say} = useWords();
  const {categoryIds, gender} = work;
  return (
    <>
      <Section title={t('staff.pros.categories')}>
        <Loaded from={useCatalogue()} rows={1}>
          {catalogue => (
            <Choices
              label={t('staff.pros.categories')}
              options={catalogue
                .filter(({id, active}) => active || categoryIds.includes(id))
                .map(({id, shortName}) => ({id, name: say(shortName)}))}
              chosen={categoryIds}
              onChange={ids => onChange({categoryIds: ids})}
            />
          )}
        </Loaded>
      </Section>
      <Section title={t('staff.pros.gender')}>
        <Choice
          label={t('staff.pros.gender')}
          options={[...genderSchema.options, null]}
          chosen={gender}
          nameOf={each => t(`staff.genders.${each ?? 'none'}`)}
          onChoose={each => onChange({gender: each})}
        />
        <Caption>{t('staff.pros.genderWhy')}</Caption>
      </Section>
    </>
  );
}
