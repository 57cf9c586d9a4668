import { searchIn } from '@hypno/contract/search';

export const deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Finds "America/New_York" from "new york". */
export const findTimeZones = searchIn(
  [...Intl.supportedValuesOf('timeZone'), 'UTC'],
  (zone) => zone.replaceAll('_', ' ') + zone,
);

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });

export const currencies = Intl.supportedValuesOf('currency').map((code) => ({
  value: code,
  label: `${code} · ${currencyNames.of(code)}`,
}));

const CURRENCY_BY_ZONE: [RegExp, string][] = [
  [/London/, 'GBP'],
  [/Zurich/, 'CHF'],
  [/^Europe/, 'EUR'],
  [/^Australia/, 'AUD'],
  [/Auckland/, 'NZD'],
  [/Toronto|Vancouver|Edmonton|Winnipeg|Halifax/, 'CAD'],
];

/** A first guess, shown in a field that the owner can change. */
export const likelyCurrency = CURRENCY_BY_ZONE.find(([zones]) => zones.test(deviceTimeZone))?.[1] ?? 'USD';
