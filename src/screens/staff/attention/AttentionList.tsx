import {useState} from 'react';
import type {CaseGroup} from '../../../../domain/console/cases';
import type {Case} from '../../../../domain/model/operations';
import {formatPesos} from '../../../../domain/money';
import {HOUR, MINUTE} from '../../../../domain/time';
import {ArtTile, Badge, Column, EmptyState, joined, List, Notice} from '../../../components';
import {useCaseCount, useFreshAnswer, useOpenCases} from '../../../hooks/useConsole';
import {useNow} from '../../../hooks/useNow';
import {useWords, type Words} from '../../../hooks/useWords';
import {Choice} from '../shell/controls';
import {Item} from '../shell/Item';
import {Pane} from '../shell/Pane';
import {caseTone} from './CaseCard';

const GROUPS: CaseGroup[] = ['all', 'unmatched', 'money', 'other'];

/** A start nearer than this is told as a countdown. */
const NEAR = 6 * HOUR;

function startText({t, when}: Words, at: number, now: number): string {
  if (Math.abs(at - now) > NEAR) return when.dayAndTime(at, now);
  const span = when.length(Math.round(Math.abs(at - now) / MINUTE));
  return t(at > now ? 'staff.attention.startsIn' : 'staff.attention.dueAgo', {span});
}

function CaseItem({matter, now}: {matter: Case; now: number}) {
  const words = useWords();
  const {t, say} = words;
  const {kind, bookingId, code, service, locality, scheduledAt, amount, message} = matter;
  return (
    <Item
      to={['Case', {bookingId}]}
      picture={<ArtTile art={service.art} />}
      title={joined(!!amount && formatPesos(amount), say(service.name))}
      detail={joined(code, locality.city, message || startText(words, scheduledAt, now))}
      badge={<Badge label={t(`staff.cases.${kind}.name`)} tone={caseTone(kind)} />}
    />
  );
}

export function AttentionList() {
  const {t} = useWords();
  const now = useNow();
  const [group, setGroup] = useState<CaseGroup>('all');
  const counts = {
    all: useCaseCount('all'),
    unmatched: useCaseCount('unmatched'),
    money: useCaseCount('money'),
    other: useCaseCount('other'),
  };
  const failing = useFreshAnswer('failingWork', {}, useNow(5 * MINUTE)).data;
  const nameOf = (each: CaseGroup) =>
    `${t(`staff.attention.groups.${each}`)} ${counts[each]}`.trim();

  return (
    <Pane section="tab" fixed title={t('staff.sections.Attention')}>
      <List
        from={useOpenCases(group)}
        header={
          <Column gap={12}>
            <Choice
              label={t('staff.show')}
              options={GROUPS}
              chosen={group}
              nameOf={nameOf}
              onChoose={setGroup}
            />
            <Notice
              tone="warning"
              text={!!failing && t('staff.attention.failing', {count: failing})}
            />
          </Column>
        }
        empty={
          <EmptyState
            drawing="cup"
            title={t('staff.attention.empty')}
            body={t('staff.attention.emptyBody')}
          />
        }
      >
        {matter => <CaseItem matter={matter} now={now} />}
      </List>
    </Pane>
  );
}
