import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { runs } from '../../testing/soak';
import { CURRENCIES, currencyIn } from './currencies';
import { formatMoney, plainMoney } from './money';
import { amountAsTyped, readAmount } from './typedMoney';

const READ: [locale: string, currency: string, cents: number, ...typed: string[]][] = [
  ['en-US', 'USD', 100_000, '1000', '1,000', '$1000', '1000.00', ' $ 1,000. ', '1000 usd', '１０００'],
  ['en-US', 'USD', 50, '.5', '$.50', '0.50'],
  ['en-US', 'USD', 0, '', ' ', '0'],
  ['en-US', 'USD', 1_999, '19.99'],
  ['en-US', 'CAD', 500, '$5', 'CA$5'],
  ['de-DE', 'EUR', 100_050, '1.000,50', '1000,5 €'],
  ['fr-FR', 'EUR', 100_000, '1 000', '1\u202f000,00\u00a0€'],
  ['de-CH', 'CHF', 100_000, "1'000", 'CHF 1’000.00'],
  ['en-IN', 'INR', 10_000_000, '₹1,00,000'],
  ['ja-JP', 'JPY', 1000, '¥1,000', '1000.00'],
  ['en-US', 'KWD', 1_250, '1.25', '1.250'],
  ['ar-EG', 'USD', 1_250, '١٢٫٥', '12٫5'],
];

test('an amount is read as its locale writes it', () => {
  for (const [locale, currency, cents, ...texts] of READ) {
    for (const typed of texts) assert.deepEqual(readAmount(typed, { locale, currency }), { cents }, typed);
  }
});

const REFUSED: [locale: string, currency: string, error: RegExp, ...typed: string[]][] = [
  ['en-US', 'USD', /cannot be negative/, '-5', '$-5', '-$5', '(5)', '−5'],
  [
    'en-US',
    'USD',
    /such as 1,000 or 62.50/,
    'abc',
    '$',
    '1k',
    '10,50',
    '0,100',
    '1.2.3',
    '1e3',
    '€5',
    '5 5',
    '1_000',
    '5-',
  ],
  ['en-US', 'USD', /at most 2 decimals/, '1.000', '0.005'],
  ['de-DE', 'EUR', /such as 1.000 or 62,50/, '10.50'],
  ['de-DE', 'EUR', /at most 2 decimals/, '1,000'],
  ['sv-SE', 'SEK', /such as/, '1k'],
  ['en-US', 'JPY', /JPY has no decimals/, '1.5', '1.000'],
];

test('what could mean another amount is refused', () => {
  for (const [locale, currency, error, ...texts] of REFUSED) {
    for (const typed of texts) assert.match(readAmount(typed, { locale, currency }).error ?? 'read', error, typed);
  }
});

test('whatever a field shows reads back the same, in any locale and currency', () => {
  const style = fc.record({
    locale: fc.constantFrom(...READ.map(([locale]) => locale), 'es-ES', 'pt-BR', 'sv-SE', 'he-IL', 'fa-IR', 'de-AT'),
    currency: fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
  });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), style, (cents, each) => {
      assert.deepEqual(readAmount(amountAsTyped(cents, each), each), { cents });
    }),
    { seed: 1, numRuns: runs(1000, 20_000) },
  );
});

test('money is written with its currency’s decimals, and a whole amount without', () => {
  const written = (cents: number, currency: string, aligned?: boolean) =>
    formatMoney(cents, { locale: 'en-US', currency, aligned }).replace(/\s/g, ' ');
  assert.deepEqual(
    [
      written(100_000, 'USD'),
      written(100_000, 'USD', true),
      written(6_250, 'USD'),
      written(500, 'JPY'),
      written(1_250, 'KWD'),
    ],
    ['$1,000', '$1,000.00', '$62.50', '¥500', 'KWD 1.250'],
  );
  assert.deepEqual([plainMoney(100_005, 'USD'), plainMoney(500, 'JPY')], ['1000.05', '500']);
  assert.deepEqual(['GB', 'DE', 'AQ'].map(currencyIn), ['GBP', 'EUR', 'USD']);
});
