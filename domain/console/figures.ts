import {businessSettingsSchema} from '../model/operations';
import {formatPesos} from '../money';

/** "1,200": an amount as it starts out in a field. */
export const pesosText = (centavos: number): string =>
  formatPesos(centavos).replace(/^₱|\.00$/g, '');

const percentSchema = businessSettingsSchema.shape.commissionPercent;

export const MAX_COMMISSION = percentSchema.maxValue;

/** Reads "20", "17.5 %" or "17,5". Null if it is no such figure, or is more than is allowed. */
export function parseCommission(text: string): number | null {
  const [, figure] = /^(\d+(?:[.,]\d{1,2})?)\s*%?$/.exec(text.normalize('NFKC').trim()) ?? [];
  return percentSchema.safeParse(Number(figure?.replace(',', '.'))).data ?? null;
}
