import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Chip, Column, Drawing, Gradient, Skyline, Text, useWide} from '../../components';
import {useWords} from '../../hooks/useWords';
import {setPreferences} from '../../store/preferences';
import {COLUMN, DAY_SKY, GUTTER, useTheme} from '../../theme';

const SHORT_WINDOW = 760;

export function Hero() {
  const {t, language} = useWords();
  const {dark, colours} = useTheme();
  const {width, height} = useWindowDimensions();
  const {top} = useSafeAreaInsets();
  const short = height < SHORT_WINDOW;

  return (
    <View style={{paddingTop: top + 12}}>
      <Gradient {...(dark ? {from: colours.background, to: colours.primaryTint} : DAY_SKY)} />
      <Chip
        icon="translate"
        label={t(`account.languages.${language}`)}
        aria-label={t('auth.switchLanguage')}
        onPress={() => setPreferences({language: language === 'en' ? 'fil' : 'en'})}
        style={styles.language}
      />
      <Column gap={4} align="center" style={[styles.name, !short && styles.roomy]}>
        <Drawing name="logo" size={short ? 56 : 76} />
        <Text kind={short ? 'title' : 'display'} role="heading" aria-level={1}>
          Ginhawa
        </Text>
        <Text align="center">{t('auth.tagline')}</Text>
      </Column>
      <Skyline width={useWide() ? COLUMN : width} />
    </View>
  );
}

const styles = StyleSheet.create({
  language: {alignSelf: 'flex-end', marginRight: GUTTER},
  name: {paddingHorizontal: GUTTER, marginBottom: -16},
  roomy: {marginTop: 8, marginBottom: 4},
});
