import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getBuoyHref } from '@/map/sheetLinks';

import { createFakePhone } from '../support/fakePhone';
import { advanceTime, launchApp } from '../support/launchApp';

const { dispatchCommand } = jest.requireMock('react-native/Libraries/ReactNative/RendererProxy');

test('a list drops to its lower detent when a detail opens above it', async () => {
  await launchApp(createFakePhone(), '/near-you');
  dispatchCommand.mockClear();

  await act(async () => router.push(getBuoyHref('46026')));
  await advanceTime(100);

  const commands = dispatchCommand.mock.calls.map((call: unknown[]) => call.slice(1));
  expect(commands).toEqual([['selectDetent', [0]]]);
});
