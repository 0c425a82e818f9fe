import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { boxRef, cardRef } from '../../testing/contests';
import { launch, shows, showsId, tap, tapId } from '../../testing/phone/app';
import { scoredCookOff } from '../../testing/scorecards';
import { deleteCard } from '../contest/cards/cardEdits';
import { contestProgress } from '../contest/progress';
import { changePlan } from '../stores/cards/verify';
import { createContest, currentContest } from '../stores/contests/contests';

async function tapNumerals(digits: string) {
  for (const digit of digits.replaceAll(' ', '')) await tapId(`wheel-value-${digit}`);
}

test('a category with its own scorecard is keyed, verified and explained under it', async () => {
  const scored = scoredCookOff();
  const start = [1, 2, 3].map((seat) => cardRef(scored, 'Dessert', 101, seat)).reduce(deleteCard, scored);
  await launch();
  await act(async () => createContest(() => start));
  await tap(/^Spring Smoke/);
  await tapId('continue-scoring');
  await tapId('box-101');
  await showsId('wheel-value-3');
  expect(screen.queryByTestId('wheel-value-9')).toBeNull();
  await tapNumerals('54 44 44');
  await shows('Read back, then Save');
  await tap('Save 3 cards');

  await tap('Verify cards');
  await act(async () => changePlan({ order: 'pile', categoryId: boxRef(start, 'Dessert', 101).categoryId }));
  const before = contestProgress(currentContest()).verified;
  const { 'aria-label': label, accessibilityLabel = label } = screen.getAllByTestId('entry-cursor').at(-1).props;
  const [, box] = /^Dessert, box (\d+), .*, Taste$/.exec(accessibilityLabel);
  await tapNumerals({ 101: '54', 102: '55', 103: '33' }[box]);
  expect(contestProgress(currentContest()).verified).toBe(before + 1);

  await tap('Back');
  await tap('See results');
  await showsId('tab-results');
  await act(async () => fireEvent.press(screen.getAllByTestId('placing')[1]));
  await shows('53 to 52');
  await shows('Cards: taste, creativity');
  await shows('Sum of the 3 counted cards × weight');
  await shows('13 × 3 = 39.0000');
  await shows('12 × 1.5 = 18.0000');
});
