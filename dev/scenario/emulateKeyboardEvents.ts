import { Keyboard } from 'react-native';

/**
 * Makes `Keyboard` report the window's events of the same names, such as `keyboardDidShow`.
 * react-native-web's own `Keyboard` emits none.
 */
export function emulateKeyboardEvents(): void {
  let isVisible = false;
  window.addEventListener('keyboardDidShow', () => (isVisible = true));
  window.addEventListener('keyboardDidHide', () => (isVisible = false));

  Object.assign(Keyboard, {
    isVisible: () => isVisible,
    addListener(eventName: string, listener: () => void) {
      window.addEventListener(eventName, listener);
      return { remove: () => window.removeEventListener(eventName, listener) };
    },
  });
}
