import { act, screen } from '@testing-library/react-native';

import { FULL_DETENT, HALF_DETENT, setCoveredFraction } from '@/ui/presentation';

import { createFakePhone } from '../support/fakePhone';
import { launchApp } from '../support/launchApp';

async function coverMap(fraction: number) {
  await launchApp(createFakePhone());
  await act(async () => setCoveredFraction(fraction));
}

test('a screen reader reaches the map controls above a half sheet', async () => {
  await coverMap(HALF_DETENT);

  expect(screen.getByRole('switch', { name: 'Wind flow' })).toBeOnTheScreen();
});

test('a screen reader skips the map controls behind a full sheet', async () => {
  await coverMap(FULL_DETENT);

  expect(screen.queryByRole('switch', { name: 'Wind flow' })).toBeNull();
});
