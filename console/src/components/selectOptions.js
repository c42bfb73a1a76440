import { CURRENCIES } from '@feltnight/domain/common';

export const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

/** Returns an option for each of `leagues`, after one with an empty value and `emptyLabel`. */
export function listLeagueOptions(leagues, emptyLabel) {
  return [
    { value: '', label: emptyLabel },
    ...leagues.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
