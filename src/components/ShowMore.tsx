import {useWords} from '../hooks/useWords';
import {Button} from './Button';

/** Ends a short list that has another page. */
export function ShowMore({onPress}: {onPress: (() => void) | null}) {
  const {t} = useWords();
  return onPress && <Button small look="plain" label={t('common.showMore')} onPress={onPress} />;
}
