import {payoutAccountSchema, type PayoutAccount} from '../model/provider';
import {parseMobile} from '../phone';

export type AccountField = 'bank' | 'holder' | 'number';

const tidy = (text: string) => text.trim().replace(/\s+/g, ' ');

function parseBankNumber(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s.\p{Pd}\p{Cf}]/gu, '');
  return /^\d+$/.test(digits) ? digits : null;
}

/** Reads an account as people type it. It can be saved once no field is `wrong`. */
export function readPayoutAccount(typed: PayoutAccount): {
  account: PayoutAccount;
  wrong: AccountField[];
} {
  const atBank = typed.kind === 'bank';
  const account = {
    kind: typed.kind,
    bank: atBank ? tidy(typed.bank) : '',
    holder: tidy(typed.holder),
    number: (atBank ? parseBankNumber : parseMobile)(typed.number) ?? '',
  };
  const needed: AccountField[] = atBank ? ['bank', 'holder', 'number'] : ['holder', 'number'];
  const isWrong = (field: AccountField) =>
    !payoutAccountSchema.shape[field].safeParse(account[field]).data;
  return {account, wrong: needed.filter(isWrong)};
}
