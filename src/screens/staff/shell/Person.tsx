import type {ReactNode} from 'react';
import {contactText} from '../../../../domain/model/contact';
import type {User} from '../../../../domain/model/user';
import {Avatar, Caption, joined, Text} from '../../../components';
import {nameOfUser} from '../../../hooks/useConsole';
import {useWords} from '../../../hooks/useWords';
import {ActionRow} from './ActionRow';

export const contactsOf = ({phone, email}: User): string =>
  joined(phone && contactText(phone), email);

/** Someone, with the ways to reach them. `children` is a button at the row's end. */
export function Person({
  user,
  note,
  children,
}: {
  user: User;
  note?: string | false;
  children?: ReactNode;
}) {
  const name = nameOfUser(useWords(), user);
  return (
    <ActionRow picture={<Avatar name={name} photo={user.photo} size={44} />} button={children}>
      <Text kind="strong">
        {name}
        {!!note && <Caption>{` · ${note}`}</Caption>}
      </Text>
      <Caption selectable>{contactsOf(user)}</Caption>
    </ActionRow>
  );
}
