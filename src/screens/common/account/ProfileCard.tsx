import {useNavigation} from '@react-navigation/native';
import {Avatar, Caption, Card, Column, Icon, Row, Text} from '../../../components';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';

export function ProfileCard() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {name, photo} = useUser();
  return (
    <Card onPress={() => navigate('ChangeProfile')}>
      <Row>
        <Avatar name={name} photo={photo} size={56} />
        <Column grow>
          <Text kind="heading">{name}</Text>
          <Caption>{t('account.profile.title')}</Caption>
        </Column>
        <Icon name="pencil-outline" colour="primary" />
      </Row>
    </Card>
  );
}
