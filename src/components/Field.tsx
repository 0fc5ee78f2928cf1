import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {readPesos} from '../../domain/money';
import {useSpoken} from '../hooks/useSpoken';
import {useWords} from '../hooks/useWords';
import {FONTS, RADIUS, themed, useTheme} from '../theme';
import {Column, Row} from './Layout';
import {Caption, MAX_TEXT_SCALE, Text} from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Where a heading or the placeholder already says it. Screen readers still get it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Counts toward this many characters. More can be typed or pasted, and is then an error. */
  limit?: number;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export const fits = (text: string, limit: number): boolean => text.trim().length <= limit;

export function Field({
  label,
  hideLabel,
  hint,
  error,
  limit,
  before,
  after,
  style,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const {colours, dark} = useTheme();
  const {t} = useWords();
  const [focused, setFocused] = useState(false);
  const over = limit !== undefined && !fits(input.value, limit);
  const problem = over ? t('common.overLimit', {max: limit}) : error;
  useSpoken(problem);

  return (
    <Column gap={6}>
      {!hideLabel && <Text kind="label">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, !!problem && styles.wrong]}>
        {before}
        <TextInput
          aria-label={label}
          aria-invalid={!!problem}
          placeholderTextColor={colours.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          // iOS brings a field of several lines above the keyboard only if it doesn't scroll itself.
          scrollEnabled={!input.multiline}
          {...input}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {limit !== undefined && (input.multiline || over) && (
          <Caption
            colour={over ? 'danger' : 'muted'}
            style={styles.counter}
          >{`${input.value.trim().length}/${limit}`}</Caption>
        )}
        {after}
      </View>
      {problem ? (
        <Row aria-live="polite">
          <Caption role="alert" colour="danger">
            {problem}
          </Caption>
        </Row>
      ) : (
        !!hint && <Caption>{hint}</Caption>
      )}
    </Column>
  );
}

/** An amount, read with `parsePesos`. Once `checked`, it says why the text can't be read. */
export function PesoField({checked, error, ...field}: FieldProps & {checked: boolean}) {
  const {t} = useWords();
  const amount = readPesos(field.value);
  return (
    <Field
      inputMode="decimal"
      before={<Text kind="strong">₱</Text>}
      {...field}
      error={checked && typeof amount === 'string' ? t(`common.pesos.${amount}`) : error}
    />
  );
}

const useStyles = themed(({colours}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  focused: {borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}`},
  wrong: {borderColor: colours.danger},
  // The box shows the focus, so the input needs no ring of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colours.text,
    outlineWidth: 0,
  },
  multiline: {minHeight: 84, paddingVertical: 14, textAlignVertical: 'top'},
  counter: {alignSelf: 'flex-end', marginBottom: 15, flexShrink: 0},
}));
