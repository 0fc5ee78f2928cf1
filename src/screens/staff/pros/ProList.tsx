import {proFilterSchema, type ProFilter} from '../../../../domain/console/filters';
import type {Provider} from '../../../../domain/model/provider';
import {Card, EmptyState, joined, List, ProAvatar} from '../../../components';
import {useCategoryNames, useFoundPros, useInvitations, usePros} from '../../../hooks/useConsole';
import type {Loading} from '../../../hooks/useLive';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {proFilter} from '../../../store/console';
import {Choice, Search} from '../shell/controls';
import {Item} from '../shell/Item';
import {Filters, Pane} from '../shell/Pane';
import {InvitationRow, InviteButton} from './Invitations';
import {StandingBadge} from './StandingBadge';

type Standing = ProFilter['standing'];

const change = (part: Partial<ProFilter>) => proFilter.update(filter => ({...filter, ...part}));

function NoPros({among}: {among: Standing | 'found'}) {
  const {t} = useWords();
  return (
    <EmptyState
      drawing="search"
      title={t(`staff.pros.none.${among}`)}
      body={t(`staff.pros.noneBody.${among}`)}
    />
  );
}

function Pros({from, among}: {from: Loading<Provider[]>; among: Standing | 'found'}) {
  const {t} = useWords();
  const now = useNow();
  const namesOf = useCategoryNames();
  return (
    <List from={from} empty={<NoPros among={among} />}>
      {pro => (
        <Item
          to={['StaffPro', {providerId: pro.id}]}
          picture={<ProAvatar id={pro.id} name={pro.name} />}
          title={joined(pro.name || t('staff.unnamed'), pro.businessName)}
          detail={namesOf(pro.categoryIds)}
          badge={<StandingBadge pro={pro} now={now} />}
        />
      )}
    </List>
  );
}

const Found = ({text}: {text: string}) => <Pros from={useFoundPros(text)} among="found" />;

const Joined = ({standing}: {standing: Exclude<Standing, 'invited'>}) => (
  <Pros from={usePros(standing)} among={standing} />
);

const Invited = () => (
  <List from={useInvitations('pro')} empty={<NoPros among="invited" />}>
    {invitation => (
      <Card>
        <InvitationRow invitation={invitation} />
      </Card>
    )}
  </List>
);

export function ProList() {
  const {t} = useWords();
  const {text, standing} = proFilter.useStore().value;
  const unsought = standing === 'invited' ? <Invited /> : <Joined standing={standing} />;
  return (
    <Pane
      section="tab"
      fixed
      title={t('staff.sections.Pros')}
      aside={<InviteButton role="pro" onInvited={() => change({text: '', standing: 'invited'})} />}
    >
      <Filters>
        <Search
          label={t('staff.pros.search')}
          sought={text}
          onSearch={words => change({text: words})}
        />
        {!text && (
          <Choice
            label={t('staff.show')}
            options={proFilterSchema.shape.standing.options}
            chosen={standing}
            nameOf={each => t(`staff.pros.standing.${each}`)}
            onChoose={each => change({standing: each})}
          />
        )}
      </Filters>
      {text ? <Found text={text} /> : unsought}
    </Pane>
  );
}
