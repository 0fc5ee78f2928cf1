import {useNavigation} from '@react-navigation/native';
import {lowestPrice} from '../../../../domain/pricing';
import {ArtTile, Badge, Button, EmptyState, joined, List} from '../../../components';
import {useCatalogue} from '../../../hooks/useCatalogue';
import {NEW_CATEGORY} from '../../../hooks/useCategoryDraft';
import {useWords} from '../../../hooks/useWords';
import {categoryDrafts} from '../../../store/console';
import {Item} from '../shell/Item';
import {Pane} from '../shell/Pane';

function CategoryBadge({id, active}: {id: string; active: boolean}) {
  const {t} = useWords();
  const unsaved = categoryDrafts.useStore(({value}) => !!value[id]);
  if (unsaved) return <Badge tone="warning" label={t('staff.catalogue.unsaved')} />;
  return !active && <Badge tone="muted" label={t('staff.catalogue.retired')} />;
}

export function CategoryList() {
  const {t, say} = useWords();
  const navigation = useNavigation();
  const add = (
    <Button
      small
      icon="plus"
      label={t('staff.catalogue.add')}
      onPress={() => navigation.navigate('StaffCategory', {categoryId: NEW_CATEGORY})}
    />
  );
  return (
    <Pane section="pushed" fixed title={t('staff.sections.Catalogue')} aside={add}>
      <List
        from={useCatalogue()}
        empty={
          <EmptyState
            drawing="gift"
            title={t('staff.catalogue.empty')}
            body={t('staff.catalogue.emptyBody')}
          />
        }
      >
        {category => (
          <Item
            to={['StaffCategory', {categoryId: category.id}]}
            picture={<ArtTile art={category.art} />}
            title={say(category.name)}
            detail={joined(
              t('staff.catalogue.services', {
                count: category.variants.filter(({active}) => active).length,
              }),
              t('booking.from', {price: lowestPrice(category)}),
            )}
            badge={<CategoryBadge id={category.id} active={category.active} />}
          />
        )}
      </List>
    </Pane>
  );
}
