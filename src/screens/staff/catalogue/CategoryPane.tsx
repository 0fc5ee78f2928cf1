import {useRef, useState} from 'react';
import type {ScrollView} from 'react-native';
import {CATEGORY_LISTS, type Fault} from '../../../../domain/console/categoryChecks';
import type {Category} from '../../../../domain/model/catalogue';
import {paths} from '../../../../domain/paths';
import {ArtTile, Button, Notice, Problem, Row, showToast} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {NEW_CATEGORY, useCategoryDraft} from '../../../hooks/useCategoryDraft';
import {useRecord} from '../../../hooks/useConsole';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {AskingButton, Choice} from '../shell/controls';
import {Pane, WhenFound} from '../shell/Pane';
import {Basics, Hours, Lists} from './Basics';
import {ClashSheet} from './ClashSheet';
import {EditingContext, labelOf} from './fields';
import {AddOns, Services} from './Offerings';

const PAGES = {basics: Basics, services: Services, addOns: AddOns, hours: Hours, lists: Lists};
type PageName = keyof typeof PAGES;
const PAGE_NAMES = Object.keys(PAGES) as PageName[];

/** By the first step of their paths. Any other field is among the basics. */
const FIELDS_ON: Partial<Record<PageName, readonly string[]>> = {
  services: ['variants', 'defaultVariantId', 'groups', 'groupLabel', 'optionLabel'],
  addOns: ['addOns'],
  hours: ['firstStart', 'latestEnd', 'returnHours'],
  lists: CATEGORY_LISTS,
};

const pageOf = ({field}: Fault): PageName =>
  PAGE_NAMES.find(name => FIELDS_ON[name]?.includes(field.split('.', 1).join())) ?? 'basics';

/** The one that an editor comes to first. */
const firstOf = (faults: Fault[]) =>
  PAGE_NAMES.flatMap(name => faults.filter(fault => pageOf(fault) === name))[0];

function Editor({stored, onSaved}: {stored?: Category; onSaved?: (id: string) => void}) {
  const words = useWords();
  const {t, say} = words;
  const editing = useCategoryDraft(stored, (useCatalogue().data?.length ?? 0) + 1);
  const {category, dirty} = editing;
  const [page, setPage] = useState<PageName>(stored ? 'services' : 'basics');
  const [unfolded, setUnfolded] = useState<string | null>(null);
  const [reviewing, setReviewing] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const save = useCall('staff', 'saveCategory', () => {
    showToast({title: t('common.saved')});
    editing.discard();
    onSaved?.(category.id);
  });
  // One's own save also raises the revision, and the listener can hear of it before the reply.
  const overtaken = editing.overtaken && !save.busy;
  const fault = firstOf(editing.faults);
  const Page = PAGES[page];

  function submit() {
    const first = firstOf(editing.check());
    if (!first) return void save.run(category);
    if (pageOf(first) !== page) scroller.current?.scrollTo({y: 0, animated: false});
    setPage(pageOf(first));
    setUnfolded(first.field.split('.', 2).join('.'));
  }

  function review() {
    save.clear();
    setReviewing(true);
  }

  async function discard() {
    save.clear();
    editing.discard();
    return true;
  }

  const footer = (dirty || !stored) && (
    <>
      <Notice tone="warning" text={overtaken && t('refusals.categoryChanged')} />
      <Problem
        text={
          !overtaken &&
          (fault ? t('staff.catalogue.check', {label: labelOf(words, fault.field)}) : save.error)
        }
      />
      <Row gap={8} align="stretch">
        {dirty && (
          <AskingButton
            danger
            button={{small: false, label: t('staff.discard.open'), look: 'neutral'}}
            title={t('staff.discard.title')}
            body={t('staff.discard.body')}
            confirm={t('staff.discard.confirm')}
            onConfirm={discard}
          />
        )}
        <Button
          grow
          label={t(overtaken ? 'staff.clash.open' : 'common.save')}
          busy={save.busy}
          onPress={overtaken ? review : submit}
        />
      </Row>
    </>
  );

  return (
    <EditingContext value={editing}>
      <Pane
        picture={<ArtTile art={category.art} size={56} />}
        title={stored ? say(stored.name) : t('staff.catalogue.new')}
        subtitle={stored && t('staff.catalogue.appliesTo')}
        footer={footer}
        scrollRef={scroller}
      >
        <Choice
          label={t('staff.show')}
          options={PAGE_NAMES}
          chosen={page}
          nameOf={name => t(`staff.catalogue.pages.${name}`)}
          onChoose={setPage}
        />
        <Page unfolded={unfolded} onUnfold={setUnfolded} />
        {reviewing && <ClashSheet onClose={() => setReviewing(false)} />}
      </Pane>
    </EditingContext>
  );
}

export function CategoryPane({route: {params}, navigation}: RouteProps<'StaffCategory'>) {
  const {t} = useWords();
  const isNew = params.categoryId === NEW_CATEGORY;
  const stored = useRecord(paths.category, isNew ? null : params.categoryId);
  if (isNew) return <Editor onSaved={categoryId => navigation.setParams({categoryId})} />;
  return (
    <WhenFound from={stored} title={t('staff.sections.Catalogue')}>
      {category => <Editor stored={category} />}
    </WhenFound>
  );
}
