import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebPageProps } from '../webPage';

/** Gives the inline page an origin. The `.invalid` domain never resolves. */
const BASE_URL = 'https://map.invalid/';

export function DeviceWebPage({ ref, html, onMessage, onProcessTerminated }: WebPageProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      style={styles.page}
      source={{ html, baseUrl: BASE_URL }}
      // A URL outside the whitelist would open in the browser, so allow all and refuse below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      webviewDebuggingEnabled={__DEV__}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
