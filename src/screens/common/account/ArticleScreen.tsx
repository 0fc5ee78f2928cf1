import {Card, Screen, Text} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {en} from './articles/en';
import {fil} from './articles/fil';

/** Their text is long and seldom read, so it loads with this screen and not with the other strings. */
const ARTICLES = {en, fil};

export default function ArticleScreen({route}: RouteProps<keyof typeof en>) {
  const {t, language} = useWords();
  return (
    <Screen title={t(`account.pages.${route.name}`)}>
      {Object.values(ARTICLES[language][route.name]).map(({title, text}) => (
        <Card key={title} gap={4}>
          <Text kind="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text selectable colour="muted">
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
