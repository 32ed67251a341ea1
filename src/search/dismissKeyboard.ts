import { Keyboard, Platform } from 'react-native';

/**
 * Resolves when a sheet can be presented. On Android, react-native-screens expands a sheet that
 * appears while the keyboard is visible and leaves it expanded, so the keyboard must be gone first.
 */
export function dismissKeyboard(): Promise<void> {
  return new Promise((resolve) => {
    if (Platform.OS === 'android' && Keyboard.isVisible()) {
      const subscription = Keyboard.addListener('keyboardDidHide', () => {
        subscription.remove();
        resolve();
      });
    } else {
      resolve();
    }
    Keyboard.dismiss();
  });
}
