import {memo} from 'react';
import {useWindowDimensions} from 'react-native';
import type {Category, Variant} from '../../../../domain/model/catalogue';
import {formatPesos} from '../../../../domain/money';
import {Caption, Chip, ChipGroup, Section} from '../../../components';
import {useWords} from '../../../hooks/useWords';

/** Three chips share a row where they fit; any other number goes in pairs. */
export function useColumns(): (count: number) => number {
  const {width, fontScale} = useWindowDimensions();
  return count => (count % 3 === 0 && width / fontScale >= 320 ? 3 : 2);
}

interface Props {
  category: Category;
  variant: Variant;
  onPick: (variantId: string) => void;
}

export const VariantPicker = memo(function VariantPicker({category, variant, onPick}: Props) {
  const {say} = useWords();
  const columns = useColumns();
  const variantsOf = (groupId: string) =>
    category.variants.filter(each => each.active && each.groupId === groupId);
  const groups = category.groups.filter(({id}) => variantsOf(id).length > 0);
  const siblings = variantsOf(variant.groupId);
  const groupHint = groups.find(({id}) => id === variant.groupId)?.hint;

  function pickGroup(groupId: string) {
    const variants = variantsOf(groupId);
    const next = variants.find(({option}) => option?.en === variant.option?.en) ?? variants[0];
    if (next) onPick(next.id);
  }

  return (
    <>
      <Section title={say(category.groupLabel)}>
        <ChipGroup label={say(category.groupLabel)} columns={columns(groups.length)}>
          {groups.map(({id, name}) => (
            <Chip
              grow
              key={id}
              label={say(name)}
              selected={id === variant.groupId}
              onPress={() => pickGroup(id)}
            />
          ))}
        </ChipGroup>
        {groupHint && <Caption>{say(groupHint)}</Caption>}
      </Section>
      {(variant.option !== null || siblings.length > 1) && (
        <Section title={say(category.optionLabel)}>
          <ChipGroup label={say(category.optionLabel)} columns={columns(siblings.length)}>
            {siblings.map(({id, option, name, priceMin}) => (
              <Chip
                grow
                key={id}
                label={say(option ?? name)}
                below={formatPesos(priceMin)}
                selected={id === variant.id}
                onPress={() => onPick(id)}
              />
            ))}
          </ChipGroup>
          {variant.hint && <Caption>{say(variant.hint)}</Caption>}
        </Section>
      )}
    </>
  );
});
