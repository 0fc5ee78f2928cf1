import type {Progress} from '../hooks/useAction';
import {useWords} from '../hooks/useWords';
import {Button} from './Button';
import {Problem} from './Notice';

interface Props {
  progress: Progress;
  disabled?: boolean;
  onPress: () => unknown;
}

/** A form's footer: Save, and why the last try failed. */
export function SaveButton({progress, ...button}: Props) {
  return (
    <>
      <Problem text={progress.error} />
      <Button label={useWords().t('common.save')} busy={progress.busy} {...button} />
    </>
  );
}
