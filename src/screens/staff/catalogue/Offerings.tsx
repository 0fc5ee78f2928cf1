import {EVERY_VARIANT, idsIn, partIds} from '../../../../domain/console/categoryForm';
import {formatPesos, parsePesos} from '../../../../domain/money';
import {CheckRow, joined, SwitchRow} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import {Choice, Choices} from '../shell/controls';
import {
  FieldProblem,
  Labelled,
  Pair,
  PriceField,
  SwitchField,
  useEditing,
  useField,
  WholeField,
  WordingField,
} from './fields';
import {PartList, partName, type Unfolding} from './PartList';

function VariantFields({part, id}: {part: string; id: string}) {
  const words = useWords();
  const {t} = words;
  const {form} = useEditing();
  const group = useField(`${part}.groupId`);
  const pricing = useField(`${part}.pricingType`);
  const first = useField('defaultVariantId');
  const estimate = pricing.value === 'estimate';
  return (
    <>
      <WordingField field={`${part}.name`} hint={t('staff.hints.variantName')} />
      <Choice
        label={pricing.label}
        options={['fixed', 'estimate']}
        chosen={estimate ? 'estimate' : 'fixed'}
        nameOf={type => t(`staff.pricing.${type}`)}
        onChoose={type => pricing.onChangeText(type)}
      />
      {estimate ? (
        <Pair>
          <PriceField field={`${part}.priceMin`} label={t('staff.pricing.lowest')} />
          <PriceField field={`${part}.priceMax`} />
        </Pair>
      ) : (
        <PriceField field={`${part}.priceMin`} />
      )}
      <Pair>
        <WholeField field={`${part}.durationMin`} />
        <WholeField field={`${part}.noticeHours`} />
      </Pair>
      <Labelled field={`${part}.groupId`}>
        <Choice
          label={group.label}
          options={partIds(form, 'groups')}
          chosen={group.value}
          nameOf={groupId => partName(words, form, `groups.${groupId}`)}
          onChoose={group.onChangeText}
        />
      </Labelled>
      <WordingField field={`${part}.option`} hint={t('staff.hints.option')} />
      <WordingField field={`${part}.hint`} hint={t('staff.hints.hint')} />
      <SwitchField field={`${part}.sameDayAllowed`} />
      {form[`${part}.sameDayAllowed`] === 'true' && (
        <PriceField field={`${part}.sameDaySurcharge`} />
      )}
      <SwitchField field={`${part}.active`} hint={t('staff.hints.active')} />
      <CheckRow
        title={first.label}
        checked={first.value === id}
        onChange={on => first.onChangeText(on ? id : '')}
      />
    </>
  );
}

export function Services(unfolding: Unfolding) {
  const {t, when, priceRange} = useWords();
  const {form} = useEditing();

  function summaryOf(part: string) {
    const [min, max] = ['priceMin', 'priceMax'].map(name =>
      parsePesos(form[`${part}.${name}`] ?? ''),
    );
    const top = form[`${part}.pricingType`] === 'estimate' ? max : min;
    const minutes = Number(form[`${part}.durationMin`]);
    return joined(!!min && priceRange(min, top ?? min), minutes > 0 && when.length(minutes));
  }

  return (
    <>
      <FieldProblem field="defaultVariantId" />
      <PartList
        {...unfolding}
        kind="variants"
        summaryOf={summaryOf}
        starts={{groupId: partIds(form, 'groups')[0] ?? ''}}
      >
        {(part, id) => <VariantFields part={part} id={id} />}
      </PartList>
      <PartList {...unfolding} kind="groups">
        {part => (
          <>
            <WordingField field={`${part}.name`} />
            <WordingField field={`${part}.hint`} hint={t('staff.hints.hint')} />
          </>
        )}
      </PartList>
      <WordingField field="groupLabel" />
      <WordingField field="optionLabel" />
    </>
  );
}

function AddOnFields({part}: {part: string}) {
  const words = useWords();
  const {t} = words;
  const {form} = useEditing();
  const {label, value, onChangeText} = useField(`${part}.variantIds`);
  const variants = partIds(form, 'variants').map(id => ({
    id,
    name: partName(words, form, `variants.${id}`),
  }));
  return (
    <>
      <WordingField field={`${part}.name`} />
      <WordingField field={`${part}.covers`} />
      <Pair>
        <PriceField field={`${part}.price`} />
        <WholeField field={`${part}.minutes`} />
      </Pair>
      <SwitchRow
        title={t('staff.catalogue.withEvery')}
        checked={value === EVERY_VARIANT}
        onChange={every => onChangeText(every ? EVERY_VARIANT : '')}
      />
      {value !== EVERY_VARIANT && (
        <Labelled field={`${part}.variantIds`}>
          <Choices
            label={label}
            options={variants}
            chosen={idsIn(value)}
            onChange={ids => onChangeText(ids.join(' '))}
          />
        </Labelled>
      )}
      <SwitchField field={`${part}.active`} hint={t('staff.hints.active')} />
    </>
  );
}

export function AddOns(unfolding: Unfolding) {
  const {form} = useEditing();
  const summaryOf = (part: string) => formatPesos(parsePesos(form[`${part}.price`] ?? '') ?? 0);
  return (
    <PartList {...unfolding} kind="addOns" summaryOf={summaryOf}>
      {part => <AddOnFields part={part} />}
    </PartList>
  );
}
