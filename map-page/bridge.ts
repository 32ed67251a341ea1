import type { AppMessage, PageMessage } from '@/map/messages';

export function postToApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenToApp(listener: (message: AppMessage) => void): void {
  const handleEvent = (event: Event) => listener(JSON.parse((event as MessageEvent<string>).data));
  // react-native-webview dispatches on `window` on iOS and on `document` on Android.
  window.addEventListener('message', handleEvent);
  document.addEventListener('message', (event) => {
    event.stopPropagation();
    handleEvent(event);
  });
}
