import {useNavigation} from '@react-navigation/native';
import {Button, Card, EmptyState, List, Problem, Screen} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useCustomer} from '../../../hooks/useCustomer';
import {mapLoading} from '../../../hooks/useLive';
import {useWords} from '../../../hooks/useWords';
import {ProHeading} from './ProHeading';

function BlockedPro({providerId}: {providerId: string}) {
  const {t} = useWords();
  const unblock = useCall('rewards', 'blockPro');
  const button = (
    <Button
      small
      look="tonal"
      label={t('rewards.blocked.undo')}
      busy={unblock.busy}
      onPress={() => unblock.run({providerId, blocked: false})}
    />
  );
  return (
    <Card>
      <ProHeading providerId={providerId} aside={button} />
      <Problem text={unblock.error} />
    </Card>
  );
}

export function BlockedProsScreen() {
  const {t} = useWords();
  const navigation = useNavigation();
  const blocked = mapLoading(
    useCustomer(),
    customer => customer?.blockedProviderIds.map(id => ({id})) ?? [],
  );
  const back = {label: t('common.done'), onPress: navigation.goBack};
  return (
    <Screen fixed title={t('rewards.blocked.title')}>
      <List
        from={blocked}
        empty={
          <EmptyState
            drawing="cup"
            title={t('rewards.blocked.none')}
            body={t('rewards.blocked.noneBody')}
            action={back}
          />
        }
      >
        {({id}) => <BlockedPro providerId={id} />}
      </List>
    </Screen>
  );
}
