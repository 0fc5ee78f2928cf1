import {useNavigation} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';
import {Avatar, Drawing, Icon, Row, Text, Touchable} from '../../../components';
import {useCaseCount} from '../../../hooks/useConsole';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import {RADIUS, themed} from '../../../theme';
import {goToSection, SECTION_NAMES, SECTIONS, type SectionName} from './sections';

export function SideBar({current}: {current: SectionName}) {
  const styles = useStyles();
  const {t} = useWords();
  const navigation = useNavigation();
  const user = useUser();
  const waiting = useCaseCount('all');

  return (
    <ScrollView role="navigation" style={styles.bar} contentContainerStyle={styles.content}>
      <Row style={styles.brand}>
        <Drawing name="logo" size={40} />
        <Text kind="heading">Ginhawa</Text>
      </Row>
      <View role="tablist" style={styles.sections}>
        {SECTION_NAMES.map(name => {
          const selected = name === current;
          const colour = selected ? 'primary' : 'text';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.dispatch(goToSection(name))}
              style={[styles.link, selected && styles.selected]}
            >
              <Icon name={SECTIONS[name].icon} colour={colour} />
              <Text grow kind="label" colour={colour} style={styles.label}>
                {t(`staff.sections.${name}`)}
              </Text>
              {name === 'Attention' && (
                <Text kind="strong" colour={selected ? 'primary' : 'danger'}>
                  {waiting}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      <Touchable onPress={() => navigation.navigate('Settings')} style={styles.link}>
        <Avatar name={user.name} photo={user.photo} size={32} />
        <Text grow kind="label" numberOfLines={2}>
          {user.name}
        </Text>
      </Touchable>
    </ScrollView>
  );
}

const useStyles = themed(({colours}) => ({
  bar: {flexGrow: 0, flexShrink: 0, width: 244, borderRightWidth: 1, borderColor: colours.line},
  content: {flexGrow: 1, padding: 12},
  brand: {padding: 10, marginBottom: 12},
  sections: {flexGrow: 1, gap: 4},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
  },
  selected: {backgroundColor: colours.primaryTint},
  label: {fontSize: 15},
}));
