import {useState} from 'react';
import {MAX_LABEL_LENGTH} from '../../../../domain/policy';
import {Chip, ChipGroup, Field, Section} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import {addressIcon} from './addressIcon';

export function LabelChoice({label, onChange}: {label: string; onChange: (label: string) => void}) {
  const {t} = useWords();
  // Keeps the field open when "Home" is typed on the way to "Home 2".
  const [typing, setTyping] = useState(false);
  const usual: string[] = [t('address.label.home'), t('address.label.office')];
  const own = typing || !usual.includes(label);

  function choose(next: string, typed: boolean) {
    setTyping(typed);
    onChange(next);
  }

  return (
    <Section title={t('address.label.title')}>
      <ChipGroup label={t('address.label.title')}>
        {usual.map(name => (
          <Chip
            grow
            key={name}
            icon={addressIcon(name)}
            label={name}
            selected={!own && name === label}
            onPress={() => choose(name, false)}
          />
        ))}
        <Chip
          grow
          label={t('address.label.other')}
          selected={own}
          onPress={() => choose(own ? label : '', true)}
        />
      </ChipGroup>
      {own && (
        <Field
          hideLabel
          label={t('address.label.own')}
          placeholder={t('address.label.example')}
          limit={MAX_LABEL_LENGTH}
          value={label}
          onChangeText={text => choose(text, true)}
        />
      )}
    </Section>
  );
}
