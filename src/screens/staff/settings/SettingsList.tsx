import {useNavigation} from '@react-navigation/native';
import {Card, IconDisc, ListRow, Text} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import {Item} from '../shell/Item';
import {Pane, useDesk} from '../shell/Pane';
import {goToSection, SECTION_NAMES, SECTIONS} from '../shell/sections';

const SETTINGS = [
  {name: 'Commission', icon: 'percent-outline'},
  {name: 'Team', icon: 'account-multiple-outline'},
  {name: 'StaffLog', icon: 'history'},
  {name: 'Settings', icon: 'account-outline'},
] as const;

/** On a phone it also leads to the sections that have no tab. */
export function SettingsList() {
  const {t} = useWords();
  const navigation = useNavigation();
  const desk = useDesk();
  return (
    <Pane section="tab" title={t(desk ? 'staff.sections.More' : 'staff.tabs.more')}>
      {!desk && (
        <>
          <Card list>
            {SECTION_NAMES.filter(name => !SECTIONS[name].tab).map(name => (
              <ListRow
                key={name}
                icon={SECTIONS[name].icon}
                title={t(`staff.sections.${name}`)}
                onPress={() => navigation.dispatch(goToSection(name))}
              />
            ))}
          </Card>
          <Text kind="heading" role="heading" aria-level={2}>
            {t('staff.sections.More')}
          </Text>
        </>
      )}
      {SETTINGS.map(({name, icon}) => (
        <Item
          key={name}
          to={[name]}
          picture={<IconDisc name={icon} size={40} />}
          title={t(`staff.settings.${name}.title`)}
          detail={t(`staff.settings.${name}.detail`)}
        />
      ))}
    </Pane>
  );
}
