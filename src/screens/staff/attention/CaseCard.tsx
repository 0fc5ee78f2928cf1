import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {canBeClosed} from '../../../../domain/console/cases';
import type {CaseKind} from '../../../../domain/model/caseKinds';
import type {Case} from '../../../../domain/model/operations';
import {MAX_HELP_LENGTH} from '../../../../domain/policy';
import {Caption, Card, Column, joined, Row, showToast, Text, Thumbnail} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useNames} from '../../../hooks/useConsole';
import {useWords} from '../../../hooks/useWords';
import type {Tone} from '../../../theme';
import {AskingButton} from '../shell/controls';

const TONES: Partial<Record<CaseKind, Tone>> = {
  report: 'danger',
  unmatched: 'danger',
  lateWithdrawal: 'danger',
  help: 'primary',
  lateCancellation: 'primary',
};

export const caseTone = (kind: CaseKind): Tone => TONES[kind] ?? 'warning';

function CloseButton({caseId, asker}: {caseId: string; asker: string | null}) {
  const {t} = useWords();
  const how = asker ? 'answer' : 'dismiss';
  const close = useCall('staff', 'closeCase', () => showToast({title: t(`staff.${how}.done`)}));
  return (
    <AskingButton
      button={{label: t(`staff.${how}.open`), ...(!asker && {look: 'plain', style: styles.flush})}}
      title={t(`staff.${how}.title`, {name: asker})}
      body={t(`staff.${how}.body`)}
      confirm={t(`staff.${how}.confirm`)}
      words={{label: t(`staff.${how}.field`), limit: MAX_HELP_LENGTH}}
      progress={close}
      onConfirm={answer => close.run({caseId, answer})}
    />
  );
}

/** What needs staff, and what to do about it. `children` are the booking's actions that settle it. */
export function CaseCard({
  matter,
  now,
  children,
}: {
  matter: Case;
  now: number;
  children?: ReactNode;
}) {
  const {t, when} = useWords();
  const {id, kind, open, raisedBy, message, reported, answer, amount, createdAt} = matter;
  const nameOf = useNames([raisedBy, reported?.senderId]);
  const asker = raisedBy && nameOf(raisedBy);
  const tone = open ? caseTone(kind) : 'muted';

  return (
    <Card tone={tone} gap={8}>
      <Row spread wrap>
        <Text kind="strong" colour={tone}>
          {t(`staff.cases.${kind}.name`)}
        </Text>
        <Caption>{joined(asker, when.dayAndTime(createdAt, now))}</Caption>
      </Row>
      {!!message && <Text selectable>{t('staff.quoted', {text: message})}</Text>}
      {reported && (
        <Card gap={6}>
          <Caption>{t('staff.attention.reported', {name: nameOf(reported.senderId)})}</Caption>
          {!!reported.text && <Text selectable>{reported.text}</Text>}
          {!!reported.photo && <Thumbnail data={reported.photo} />}
        </Card>
      )}
      {!!answer && <Caption>{t('staff.attention.answered', {text: answer})}</Caption>}
      {open && (
        <Column gap={8}>
          <Caption colour={message ? 'muted' : 'text'}>
            {t(`staff.cases.${kind}.advice`, {amount})}
          </Caption>
          <Row wrap gap={16}>
            {children}
            {canBeClosed(kind) && <CloseButton caseId={id} asker={asker} />}
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({flush: {paddingHorizontal: 0, marginVertical: -10}});
