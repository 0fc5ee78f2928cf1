import {ActivityIndicator, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button, Drawing, Loaded, Page} from '../../components';
import type {Loading} from '../../hooks/useLive';
import {useWords} from '../../hooks/useWords';
import {signOut} from '../../store/session';
import {GUTTER, useTheme} from '../../theme';

/** Shown until the app knows who is signed in, and when it can't find out. */
export function StartScreen({account}: {account?: Loading<unknown>}) {
  const {t} = useWords();
  const {colours} = useTheme();
  return (
    <Page>
      <SafeAreaView style={styles.centre}>
        {account?.error ? (
          <>
            <Loaded from={account}>{() => null}</Loaded>
            <Button look="plain" label={t('common.otherAccount')} onPress={signOut} />
          </>
        ) : (
          <>
            <Drawing name="logo" size={88} />
            <ActivityIndicator aria-label={t('common.loading')} aria-busy color={colours.primary} />
          </>
        )}
      </SafeAreaView>
    </Page>
  );
}

const styles = StyleSheet.create({
  centre: {flex: 1, gap: 24, padding: GUTTER, alignItems: 'center', justifyContent: 'center'},
});
