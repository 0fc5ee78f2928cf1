import {useState, type ComponentProps, type ReactNode} from 'react';
import {MAX_CONTACT_LENGTH} from '../../../../domain/model/contact';
import {MAX_REASON_LENGTH} from '../../../../domain/policy';
import {
  Button,
  Chip,
  ChipGroup,
  Column,
  ConfirmSheet,
  Field,
  IconButton,
  MessageSheet,
  Row,
  Text,
  type ButtonProps,
} from '../../../components';
import type {Action} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';
import {RADIUS, themed} from '../../../theme';

interface ChoiceProps<T> {
  label: string;
  options: readonly T[];
  chosen: T;
  nameOf: (option: T) => string;
  onChoose: (option: T) => unknown;
}

/** One of a few options, as chips. */
export const Choice = <T extends string | null>({
  label,
  options,
  chosen,
  nameOf,
  onChoose,
}: ChoiceProps<T>) => (
  <ChipGroup label={label}>
    {options.map(option => (
      <Chip
        key={String(option)}
        label={nameOf(option)}
        selected={option === chosen}
        onPress={() => onChoose(option)}
      />
    ))}
  </ChipGroup>
);

interface ChoicesProps {
  label: string;
  options: {id: string; name: string}[];
  chosen: string[];
  onChange: (ids: string[]) => void;
}

/** Any number of a few options, as chips. */
export const Choices = ({label, options, chosen, onChange}: ChoicesProps) => (
  <ChipGroup many label={label}>
    {options.map(({id, name}) => (
      <Chip
        many
        key={id}
        label={name}
        selected={chosen.includes(id)}
        onPress={() =>
          onChange(chosen.includes(id) ? chosen.filter(other => other !== id) : [...chosen, id])
        }
      />
    ))}
  </ChipGroup>
);

interface SearchProps {
  label: string;
  /** What the list is showing the results of. */
  sought: string;
  onSearch: (text: string) => void;
}

/** It searches on Enter, since half a code or a number finds nothing. Emptying it ends the search. */
export function Search({label, sought, onSearch}: SearchProps) {
  const styles = useStyles();
  const {t} = useWords();
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? sought;
  const showing = sought !== '' && text === sought;

  function search(words: string) {
    setTyped(null);
    onSearch(words.trim());
  }

  return (
    <Field
      hideLabel
      label={label}
      placeholder={label}
      value={text}
      maxLength={MAX_CONTACT_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={words => (words ? setTyped(words) : search(''))}
      onSubmitEditing={() => search(text)}
      after={
        <IconButton
          bare
          colour="muted"
          icon={showing ? 'close' : 'magnify'}
          label={t(showing ? 'staff.search.clear' : 'staff.search.go')}
          onPress={() => search(showing ? '' : text)}
          style={styles.inField}
        />
      }
    />
  );
}

interface StepperProps {
  /** What it steps through, for screen readers. */
  label: string;
  value: string;
  /** False at the end of its range. */
  onEarlier: (() => void) | false;
  onLater: (() => void) | false;
}

export function Stepper({label, value, onEarlier, onLater}: StepperProps) {
  const styles = useStyles();
  const {t} = useWords();
  return (
    <Row gap={4} style={styles.stepper}>
      <IconButton
        bare
        icon="chevron-left"
        label={t('staff.earlier', {label})}
        disabled={!onEarlier}
        onPress={() => onEarlier && onEarlier()}
      />
      <Column grow aria-live="polite">
        <Text kind="strong" align="center">
          {value}
        </Text>
      </Column>
      <IconButton
        bare
        icon="chevron-right"
        label={t('staff.later', {label})}
        disabled={!onLater}
        onPress={() => onLater && onLater()}
      />
    </Row>
  );
}

interface AskingProps extends Pick<
  ComponentProps<typeof ConfirmSheet>,
  'title' | 'body' | 'confirm' | 'danger'
> {
  button: Omit<ButtonProps, 'onPress'>;
  progress?: Pick<Action<never>, 'busy' | 'error' | 'clear'>;
  /** Has it ask for a few words too, which stay if the sheet is closed. */
  words?: {label: string; limit?: number};
  onOpen?: () => void;
  /** Resolves to whether it is done. */
  onConfirm: (words: string) => Promise<boolean> | false;
  children?: ReactNode;
}

/** A button that says what will happen, and asks, before it acts. */
export function AskingButton({button, words, onOpen, onConfirm, ...sheet}: AskingProps) {
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  const onClose = () => setOpen(false);

  function ask() {
    sheet.progress?.clear();
    onOpen?.();
    setOpen(true);
  }

  async function confirm() {
    if (!(await onConfirm(text.trim()))) return;
    setText('');
    onClose();
  }

  return (
    <>
      <Button small {...button} onPress={ask} />
      {open && !words && <ConfirmSheet {...sheet} onConfirm={confirm} onClose={onClose} />}
      {open && words && (
        <MessageSheet
          {...sheet}
          limit={MAX_REASON_LENGTH}
          {...words}
          text={text}
          onChangeText={setText}
          onSend={confirm}
          onClose={onClose}
        />
      )}
    </>
  );
}

const useStyles = themed(({colours}) => ({
  inField: {marginRight: -10},
  stepper: {
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
}));
