import type {Category} from '../../../../domain/model/catalogue';
import {Bullets, Section, Sheet} from '../../../components';
import {useWords} from '../../../hooks/useWords';

const PARTS = [
  {part: 'included', icon: 'check', colour: 'success'},
  {part: 'notIncluded', icon: 'close', colour: 'muted'},
  {part: 'prepare', icon: 'home-outline', colour: 'primary'},
  {part: 'proBrings', icon: 'briefcase-outline', colour: 'primary'},
  {part: 'goodToKnow', icon: 'information-outline', colour: 'muted'},
] as const;

export function AboutSheet({category, onClose}: {category: Category; onClose: () => void}) {
  const {t, say} = useWords();
  return (
    <Sheet title={say(category.name)} onClose={onClose}>
      {PARTS.filter(({part}) => category[part].length > 0).map(({part, ...look}) => (
        <Section key={part} title={t(`booking.about.${part}`)}>
          <Bullets lines={category[part].map(say)} {...look} />
        </Section>
      ))}
      <Section title={t('booking.about.everyVisit')}>
        <Bullets
          icon="shield-check-outline"
          lines={[t('booking.about.hygiene'), t('booking.about.cashless')]}
        />
      </Section>
    </Sheet>
  );
}
