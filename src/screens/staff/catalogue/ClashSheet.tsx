import {CATEGORY_PARTS} from '../../../../domain/console/categoryChecks';
import {EVERY_VARIANT, idsIn, type Form} from '../../../../domain/console/categoryForm';
import {artSchema} from '../../../../domain/model/catalogue';
import {Button, Card, Fact, joined, Sheet, Text} from '../../../components';
import {useWords, type Words} from '../../../hooks/useWords';
import {labelOf, useEditing} from './fields';
import {partName} from './PartList';

/** A field's value as its own control would show it. */
function valueOf(words: Words, form: Form, field: string): string {
  const {t} = words;
  const value = form[field] ?? '';
  const namesIn = (kind: string) =>
    idsIn(value)
      .map(id => partName(words, form, `${kind}.${id}`))
      .join('; ');
  switch (field.split('.').at(-1)) {
    case 'art':
      return t(`staff.drawings.${artSchema.parse(value)}`);
    case 'firstStart':
    case 'latestEnd':
      return words.when.clock(Number(value));
    case 'groupId':
      return namesIn('groups');
    case 'defaultVariantId':
    case 'variantIds':
      return value === EVERY_VARIANT ? t('staff.catalogue.withEvery') : namesIn('variants');
    default:
      // A field with two values can't clash, so what is left was typed.
      return value;
  }
}

/** Shows where a colleague's save and this editor's changes disagree, and asks whose stand. */
export function ClashSheet({onClose}: {onClose: () => void}) {
  const words = useWords();
  const {t} = words;
  const {form, base, clashes, catchUp} = useEditing();

  const settle = (theirs: string[]) => () => {
    catchUp(theirs);
    onClose();
  };
  const footer = (
    <>
      <Button
        label={t(clashes.length > 0 ? 'staff.clash.keepMine' : 'staff.clash.keepBoth')}
        onPress={settle([])}
      />
      {clashes.length > 0 && (
        <Button look="neutral" label={t('staff.clash.takeTheirs')} onPress={settle(clashes)} />
      )}
    </>
  );

  return (
    <Sheet title={t('staff.clash.title')} onClose={onClose} footer={footer}>
      <Text colour="muted">{t(clashes.length > 0 ? 'staff.clash.some' : 'staff.clash.none')}</Text>
      {clashes.map(field => {
        const inPart = CATEGORY_PARTS.some(kind => field.startsWith(`${kind}.`));
        return (
          <Card key={field} tone="muted" gap={6}>
            <Text kind="strong">
              {joined(
                inPart && partName(words, form, field.split('.', 2).join('.')),
                labelOf(words, field),
              )}
            </Text>
            <Fact label={t('staff.clash.theirs')} value={valueOf(words, base, field)} />
            <Fact label={t('staff.clash.yours')} value={valueOf(words, form, field)} />
          </Card>
        );
      })}
    </Sheet>
  );
}
