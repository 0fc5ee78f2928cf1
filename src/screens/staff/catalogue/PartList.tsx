import {Fragment, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {PartKind} from '../../../../domain/console/categoryChecks';
import {newPart, partIds, type Form} from '../../../../domain/console/categoryForm';
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  Row,
  Section,
} from '../../../components';
import {newRequestId} from '../../../hooks/useAction';
import {useWords, type Words} from '../../../hooks/useWords';
import {FieldProblem, useEditing} from './fields';

/** Which part is unfolded, by its path: `variants.laundry-fold-5kg`. */
export interface Unfolding {
  unfolded: string | null;
  onUnfold: (part: string | null) => void;
}

export const partName = ({t, language}: Words, form: Form, part: string): string =>
  form[`${part}.name.${language}`]?.trim() || t('staff.catalogue.unnamed');

interface Props extends Unfolding {
  kind: PartKind;
  summaryOf?: (part: string) => string;
  /** What a new part starts with. */
  starts?: Form;
  children: (part: string, id: string) => ReactNode;
}

/** A category's services, groups or add-ons. Each unfolds into its fields. */
export function PartList({kind, summaryOf, starts, unfolded, onUnfold, children}: Props) {
  const words = useWords();
  const {t} = words;
  const {form, base, faults, edit, revert} = useEditing();

  function add() {
    const id = newRequestId();
    edit(newPart(kind, id, starts));
    onUnfold(`${kind}.${id}`);
  }

  return (
    <Section title={t(`staff.fields.${kind}`)}>
      <Card list>
        {partIds(form, kind).map(id => {
          const part = `${kind}.${id}`;
          const open = part === unfolded;
          const inPart = (field: string) => field.startsWith(`${part}.`);
          return (
            <Fragment key={id}>
              <ListRow
                title={partName(words, form, part)}
                detail={summaryOf?.(part)}
                aria-expanded={open}
                onPress={() => onUnfold(open ? null : part)}
                trailing={
                  <Row gap={4}>
                    {faults.some(({field}) => inPart(field)) && (
                      <Badge tone="danger" label={t('staff.catalogue.fix')} />
                    )}
                    {form[`${part}.active`] === 'false' && (
                      <Badge tone="muted" label={t('staff.catalogue.retired')} />
                    )}
                    <Icon name={open ? 'chevron-up' : 'chevron-down'} />
                  </Row>
                }
              />
              {open && (
                <Column gap={12} style={styles.fields}>
                  {children(part, id)}
                  {!base[`${part}.id`] && (
                    <Button
                      small
                      look="plainDanger"
                      label={t('common.remove')}
                      onPress={() => revert(inPart)}
                    />
                  )}
                </Column>
              )}
              <Divider />
            </Fragment>
          );
        })}
        <ListRow
          icon="plus"
          title={t(`staff.catalogue.addPart.${kind}`)}
          trailing={null}
          onPress={add}
        />
      </Card>
      <FieldProblem field={kind} />
    </Section>
  );
}

const styles = StyleSheet.create({fields: {paddingTop: 4, paddingBottom: 14}});
