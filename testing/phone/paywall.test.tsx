import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { DAY_MS } from '../../src/entitlement/entitlement';
import { unscoredContest } from '../contests';
import { launch, launchWith, shows, showsId, tap, type } from './app';
import { appStore, deliver, purchaseRecord, resetAppStore, unpaidRenewal, YEAR_MS } from './iapModule';

jest.mock('../../src/services/billing/deviceBilling', () => jest.requireActual('./releaseBilling'));
jest.mock('../../app.json', () => {
  const { expo } = jest.requireActual('../../app.json');
  return { expo: { ...expo, extra: { privacyPolicyUrl: 'https://example.com/privacy', termsOfUseUrl: '' } } };
});

const BOUGHT_AT = Date.parse('2029-05-15T12:00:00Z');

const realNow = Date.now;

async function openPaywall() {
  await launch();
  await tap('Settings');
  await tap(/^Subscription/);
  await shows('Yearly subscription');
}

/** Moves the date, and leaves the timers alone. */
function travelTo(time: number) {
  const offset = time - realNow();
  Date.now = () => realNow() + offset;
}

beforeEach(resetAppStore);

afterEach(() => void (Date.now = realNow));

test('a sixth team opens the Paywall, and can be added after a purchase', async () => {
  await launchWith(unscoredContest(5));
  await tap('New team');
  await type('Team name', 'Sixth Sense');
  await tap('Save');
  await shows('€24.99 a year');
  expect(screen.queryByText(/Test store/)).toBeNull();

  appStore.answer = 'user-cancelled';
  await tap('Purchase');
  await shows(/The purchase was cancelled/);
  appStore.answer = 'purchased';
  await tap('Purchase');
  await shows('Subscribed. Thank you!');
  expect(appStore.finished).toContain(appStore.owned[0].id);

  await tap('Save');
  await showsId('tab-teams');
  await shows('Sixth Sense');
  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test('a renewal moves the date while the Paywall is open', async () => {
  travelTo(BOUGHT_AT);
  appStore.owned = [purchaseRecord()];
  await openPaywall();
  await shows(/^Subscribed · renews on .*2030$/);
  travelTo(BOUGHT_AT + YEAR_MS + DAY_MS);
  await act(async () => deliver(purchaseRecord({ transactionDate: BOUGHT_AT })));
  await shows(/^Subscribed · renews on .*2031$/);
});

test('a renewal that has not been paid keeps the subscription, and iOS says by when to pay', async () => {
  travelTo(BOUGHT_AT + YEAR_MS + DAY_MS);
  appStore.owned = [unpaidRenewal(BOUGHT_AT, 16)];
  await openPaywall();
  await shows(Platform.OS === 'ios' ? /^The renewal was not paid.* by May 31, 2030$/ : /^Subscribed/);
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
});

test("Restore brings the account's subscription to a new phone", async () => {
  await openPaywall();
  await tap('Restore');
  await shows(/No subscription was found/);
  appStore.owned = [purchaseRecord()];
  await tap('Restore');
  await shows('Subscribed. Thank you!');
});

test("Manage subscription opens the store's own page", async () => {
  await openPaywall();
  await tap('Manage subscription');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions?sku=yearly&package=app.bbqcontestscoring',
  );
});

test('a page that the configuration names is linked, and one that it does not is left out', async () => {
  await openPaywall();
  await tap('Privacy policy');
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/privacy');
  expect(screen.queryByText('Terms of use')).toBeNull();
});
