import {accountProvider} from '../../../../domain/console/payouts';
import type {PayoutAccount} from '../../../../domain/model/provider';
import {Caption, Column, IconDisc, joined, Notice, Row, Text} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import {Part} from '../shell/Pane';

/** Where a pro's money goes, ready to copy. */
export function AccountFacts({account}: {account: PayoutAccount | null}) {
  const {t} = useWords();
  return (
    <Part title={t('staff.payouts.account')}>
      {account ? (
        <Row>
          <IconDisc name={account.kind === 'bank' ? 'bank-outline' : 'wallet-outline'} size={40} />
          <Column grow>
            <Text kind="strong" selectable>
              {account.number}
            </Text>
            <Caption selectable>{joined(accountProvider(account), account.holder)}</Caption>
          </Column>
        </Row>
      ) : (
        <Notice tone="warning" text={t('staff.payouts.noAccount')} />
      )}
    </Part>
  );
}
