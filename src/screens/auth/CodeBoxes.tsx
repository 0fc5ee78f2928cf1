import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {CODE_DIGITS, codeDigits} from '../../../domain/signIn';
import {Caption, Column, Row, Text} from '../../components';
import {useSpoken} from '../../hooks/useSpoken';
import {useWords} from '../../hooks/useWords';
import {RADIUS, themed} from '../../theme';

interface Props {
  value: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** One unseen input lies over the boxes, so paste, autofill and screen readers meet a single field. */
export function CodeBoxes({value, error, onChange}: Props) {
  const styles = useStyles();
  const {t} = useWords();
  const [focused, setFocused] = useState(false);
  useSpoken(error);
  const active = focused ? Math.min(value.length, CODE_DIGITS - 1) : null;

  function type(text: string) {
    // A whole code that is pasted after some digits takes their place.
    const added = codeDigits(text.startsWith(value) ? text.slice(value.length) : text);
    const code = added.length === CODE_DIGITS ? added : codeDigits(text);
    if (code !== value) onChange(code);
  }

  return (
    <Column gap={6}>
      <View>
        <Row aria-hidden gap={8}>
          {Array.from({length: CODE_DIGITS}, (_, place) => (
            <View
              key={place}
              style={[styles.box, !!error && styles.wrong, place === active && styles.active]}
            >
              <Text kind="title">{value[place]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.code.label', {digits: CODE_DIGITS})}
          aria-invalid={!!error}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={type}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
      {!!error && (
        <Row aria-live="polite">
          <Caption role="alert" colour="danger">
            {error}
          </Caption>
        </Row>
      )}
    </Column>
  );
}

const useStyles = themed(({colours}) => ({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  active: {borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}`},
  wrong: {borderColor: colours.danger},
  // iOS sends no touches to a view that is wholly transparent.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
  },
}));
