import {useState} from 'react';
import type {Booking} from '../../../../domain/model/booking';
import {Button, type ButtonProps} from '../../../components';
import {useRebookChanges} from '../../../hooks/useBookAgain';
import {useWords} from '../../../hooks/useWords';
import {BookAgainSheet} from './BookAgainSheet';

/** Opens the one Book Again sheet, from wherever a completed booking shows. */
export function BookAgainButton({source, ...button}: {source: Booking} & Partial<ButtonProps>) {
  const {t} = useWords();
  const [open, setOpen] = useState(false);
  const changes = useRebookChanges();
  return (
    <>
      <Button
        heavy
        icon="repeat"
        label={t('rebook.open')}
        {...button}
        onPress={() => setOpen(true)}
      />
      {open && <BookAgainSheet source={source} changes={changes} onClose={() => setOpen(false)} />}
    </>
  );
}
