import { CURRENCIES, getDeviceTimeZone } from '@feltnight/domain/common';
import { DEFAULT_POINTS_TABLE, pointsSystemSchema } from '@feltnight/domain/points';

// Accounting units and unused codes that sort before their country's everyday currency.
const IGNORED_CODES = ['CHE', 'CLF', 'CUC', 'UYI', 'VED'];

// An ISO 4217 code starts with its country's code. The euro belongs to no single country.
function suggestCurrency(language) {
  const { region } = new Intl.Locale(language).maximize();
  const codes = CURRENCIES.map(({ code }) => code).filter((code) => !IGNORED_CODES.includes(code));
  return codes.find((code) => code.startsWith(region)) ?? 'EUR';
}

export function buildNewClubValues() {
  return {
    name: '',
    town: '',
    lat: '',
    lng: '',
    visibility: 'private',
    currency: suggestCurrency(navigator.language),
    timeZone: getDeviceTimeZone(),
    pointsSystem: pointsSystemSchema.cast({
      type: 'table',
      table: DEFAULT_POINTS_TABLE,
      participationPoints: 1,
    }),
  };
}
