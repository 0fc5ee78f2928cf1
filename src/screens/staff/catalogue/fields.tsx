/** The editor's controls. Each finds its label, its text and its fault by its field's path. */
import {createContext, use, type ReactNode} from 'react';
import {LANGUAGES, languageSchema} from '../../../../domain/language';
import {Refusal} from '../../../../domain/refusal';
import {
  Caption,
  Column,
  Field,
  PesoField,
  Problem,
  Row,
  SwitchRow,
  Text,
} from '../../../components';
import type {Editing} from '../../../hooks/useCategoryDraft';
import {useWords, type Words} from '../../../hooks/useWords';
import {useDesk} from '../shell/Pane';

export const EditingContext = createContext<Editing | null>(null);

export function useEditing(): Editing {
  const editing = use(EditingContext);
  if (!editing) throw new Error('No category is being edited.');
  return editing;
}

export function labelOf({t}: Words, field: string): string {
  const steps = field.split('.');
  const language = languageSchema.safeParse(steps.at(-1)).data;
  const labels: Record<string, string> = t('staff.fields', {returnObjects: true});
  const label = labels[steps.at(language ? -2 : -1) ?? ''] ?? '';
  return language ? `${label} (${t(`staff.languages.${language}`)})` : label;
}

export function useField(field: string) {
  const words = useWords();
  const {form, faults, edit} = useEditing();
  const fault = faults.find(each => each.field === field);
  return {
    label: labelOf(words, field),
    value: form[field] ?? '',
    error: fault ? words.explain(new Refusal(fault.code, fault.params)) : null,
    onChangeText: (text: string) => edit({[field]: text}),
  };
}

interface Props {
  field: string;
  hint?: string;
}

/** Side by side at a desk, and one under the other on a phone. */
export function Pair({stacked, children}: {stacked?: boolean; children: ReactNode[]}) {
  if (!useDesk() || stacked) return <Column gap={12}>{children}</Column>;
  return (
    <Row align="flex-start">
      {children.map((child, index) => (
        <Column key={index} grow>
          {child}
        </Column>
      ))}
    </Row>
  );
}

/** An item of a list, some of which wrap. */
const ITEM_HEIGHT = 32;

const TextField = ({field, items}: {field: string; items: number}) => (
  <Field
    {...useField(field)}
    multiline={items > 0}
    style={items > 0 && {minHeight: ITEM_HEIGHT * (items + 1)}}
  />
);

/** These hold sentences, which need the pane's whole width. */
const SENTENCES = /\b(headline|blurb|covers|hint)$/;

/** The same words in both languages. As a `list`, each line is one item. */
export function WordingField({field, hint, list}: Props & {list?: boolean}) {
  const {form} = useEditing();
  const fields = LANGUAGES.map(language => `${field}.${language}`);
  const items = list ? Math.max(...fields.map(each => form[each]?.split('\n').length ?? 1)) : 0;
  return (
    <Column gap={6}>
      <Pair stacked={list || SENTENCES.test(field)}>
        {fields.map(each => (
          <TextField key={each} field={each} items={items} />
        ))}
      </Pair>
      {!!hint && <Caption>{hint}</Caption>}
      <FieldProblem field={field} />
    </Column>
  );
}

export const WholeField = ({field, hint}: Props) => (
  <Field {...useField(field)} inputMode="numeric" hint={hint} />
);

export function PriceField({field, label}: {field: string; label?: string}) {
  const bound = useField(field);
  return <PesoField {...bound} label={label ?? bound.label} checked={!!bound.error} />;
}

export function SwitchField({field, hint}: Props) {
  const {label, value, onChangeText} = useField(field);
  return (
    <SwitchRow
      title={label}
      detail={hint}
      checked={value === 'true'}
      onChange={on => onChangeText(String(on))}
    />
  );
}

export const FieldProblem = ({field}: Props) => <Problem text={useField(field).error} />;

/** The label and the fault of a field whose control is not typed in. */
export const Labelled = ({field, children}: Props & {children: ReactNode}) => (
  <Column gap={6}>
    <Text kind="label">{useField(field).label}</Text>
    {children}
    <FieldProblem field={field} />
  </Column>
);
