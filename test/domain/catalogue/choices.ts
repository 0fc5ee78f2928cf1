import assert from 'node:assert/strict';
import fc from 'fast-check';
import {LAUNCH_CATALOGUE} from '../../../domain/catalogue';
import {addOnsFor, serviceFrom} from '../../../domain/pricing';

export const VARIANTS = LAUNCH_CATALOGUE.flatMap(category =>
  category.variants.map(variant => ({category, variant})),
);

export function choose(variantId, addOnIds = []) {
  const found = VARIANTS.find(({variant}) => variant.id === variantId);
  assert(found, `No variant ${variantId}`);
  return {
    ...found,
    addOns: found.category.addOns.filter(({id}) => addOnIds.includes(id)),
    choice: {variantId, addOnIds},
    service: serviceFrom(found.category, {variantId, addOnIds}),
  };
}

/** Any variant, with any of its add-ons in any order. */
export const anyChoice = fc
  .constantFrom(...VARIANTS)
  .chain(({category, variant}) =>
    fc
      .shuffledSubarray(addOnsFor(category, variant).map(({id}) => id))
      .map(ids => choose(variant.id, ids)),
  );
