import {ScrollView, StyleSheet, Text} from 'react-native';
import {COLUMN, GUTTER, THEMES, TYPE} from '../theme';

/** Stands in for the whole app, so it can lean on none of it, and speaks both languages at once. */
export function NotSetUp({faulty}: {faulty: string[]}) {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Text role="heading" style={[styles.text, TYPE.title]}>
        Ginhawa is not set up yet
      </Text>
      <Text style={styles.text}>
        These settings are missing or malformed. Fill them in .env, as .env.example explains, and
        build again.
      </Text>
      <Text style={styles.text}>
        Kulang o mali ang mga setting na ito. Ilagay sa .env ayon sa .env.example, at i-build ulit.
      </Text>
      <Text selectable style={[styles.text, TYPE.caption]}>
        {faulty.join('\n')}
      </Text>
    </ScrollView>
  );
}

const {colours} = THEMES.light;
const styles = StyleSheet.create({
  page: {backgroundColor: colours.background},
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: COLUMN,
    padding: GUTTER,
    gap: 12,
  },
  text: {...TYPE.body, color: colours.text},
});
