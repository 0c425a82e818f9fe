import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';

test('the app opens on the contest list', async () => {
  render(<App />);
  expect(await screen.findByTestId('import-contest')).toBeTruthy();
});
