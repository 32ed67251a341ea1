import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { dismissKeyboard } from '@/search/dismissKeyboard';

afterEach(() => jest.restoreAllMocks());

test('on Android, a visible keyboard is awaited until it has hidden', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const onResolved = jest.fn();

  const dismissal = dismissKeyboard().then(onResolved);
  await Promise.resolve();
  expect(onResolved).not.toHaveBeenCalled();
  DeviceEventEmitter.emit('keyboardDidHide', {});
  await dismissal;

  expect(onResolved).toHaveBeenCalled();
});
