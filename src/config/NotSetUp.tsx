import {ScrollView, StyleSheet, Text} from 'react-native';

/** Stands in for the whole app, so it can lean on none of it, and speaks both languages at once. */
export function NotSetUp({faulty}: {faulty: string[]}) {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Text role="heading" style={[styles.text, styles.title]}>
        Ginhawa is not set up yet
      </Text>
      <Text style={styles.text}>
        These settings are missing or malformed. Fill them in .env, as .env.example explains, and
        build again.
      </Text>
      <Text style={styles.text}>
        Kulang o mali ang mga setting na ito. Ilagay sa .env ayon sa .env.example, at i-build ulit.
      </Text>
      <Text selectable style={[styles.text, styles.names]}>
        {faulty.join('\n')}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: '#2C5282'},
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: 480,
    padding: 24,
    gap: 12,
  },
  text: {color: '#FFFFFF', fontFamily: 'PlusJakartaSans-Medium', fontSize: 15, lineHeight: 21},
  title: {fontFamily: 'PlusJakartaSans-Bold', fontSize: 26, lineHeight: 32},
  names: {fontFamily: 'PlusJakartaSans-SemiBold', fontSize: 13},
});
