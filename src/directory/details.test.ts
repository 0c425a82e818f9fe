import assert from 'node:assert/strict';
import { test } from 'node:test';

import { team } from '../../testing/teams';
import { mailingAddresses, teamDetailsSchema } from './details';
import { formatPhone, storedPhone } from './phone';

test('a phone is stored as E.164, read in the device’s region', () => {
  assert.equal(storedPhone('816.555.0101', 'US'), '+18165550101');
  assert.equal(storedPhone('07700 900123', 'GB'), '+447700900123');
  assert.equal(storedPhone('+44 7700 900123', '419'), '+447700900123');
  assert.equal(formatPhone('+18165550101', 'US'), '(816) 555-0101');
  assert.equal(formatPhone('+18165550101', 'GB'), '+1 816 555 0101');
});

test('a phone that E.164 cannot hold whole is kept as typed', () => {
  for (const typed of ['555-0100', '310-1234', '816-555-0100 x12', '816-555-0100 / 816-555-0101', 'ask Pat']) {
    assert.equal(storedPhone(typed, 'US'), typed);
  }
});

test('only the name is required, and an e-mail address must look like one', () => {
  const accepts = (name: string, email: string) => teamDetailsSchema().safeParse(team(name, { email })).success;
  assert.ok(accepts('Hogs', ''));
  assert.ok(accepts('Hogs', 'josé+bbq@example.co.uk'));
  assert.ok(!accepts(' ', ''));
  for (const email of ['pat', 'pat@example', 'pat lee@example.com', 'pat@example..com'])
    assert.ok(!accepts('Hogs', email));
});

test('an odd e-mail that was already there blocks no other edit', () => {
  const schema = teamDetailsSchema('ann at example dot com');
  assert.ok(schema.safeParse(team('Hogs', { email: 'ann at example dot com' })).success);
  assert.ok(!schema.safeParse(team('Hogs', { email: 'ann at example' })).success);
});

test('a mailing has each valid address once', () => {
  const teams = ['a@example.com', '', 'none', 'a@example.com; b@example.com'].map((email) => team('T', { email }));
  assert.deepEqual(mailingAddresses(teams), ['a@example.com', 'b@example.com']);
});
