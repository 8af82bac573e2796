import { CURRENCY_NAMES } from '@/constants/currencies';

import { normalizeSearchText } from './text';

export interface Currency {
  code: string;
  name: string;
}

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'INR', 'JPY', 'CHF'];

/** Returns the currencies whose code or name contains `searchText`: the current one, common ones, the rest. */
export function searchCurrencies(searchText: string, currentCode: string): Currency[] {
  const searchKey = normalizeSearchText(searchText);
  const codes = new Set([currentCode, ...COMMON_CODES, ...Object.keys(CURRENCY_NAMES)]);
  return [...codes]
    .map((code) => ({ code, name: CURRENCY_NAMES[code] ?? code }))
    .filter(({ code, name }) => normalizeSearchText(`${code} ${name}`).includes(searchKey));
}
