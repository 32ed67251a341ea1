import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

import type { AppMessage, MapScene, PageMessage } from '@/map/messages';
import type { WebPageProps } from '@/platform/webPage';

/** Stands in for the WebView: records the app's messages and sends the page's. */
export function createFakeMapPage() {
  let currentProps: WebPageProps;

  const page = {
    messages: [] as AppMessage[],
    scene: null as MapScene | null,
    /** The output for each page request. */
    replies: { snapshot: 'data:image/jpeg;base64,', sampleTextures: null } as Record<string, any>,

    emit: (message: PageMessage) =>
      act(async () => currentProps.onMessage(JSON.stringify(message))),
    terminateProcess: () => act(async () => currentProps.onProcessTerminated()),

    WebPage({ ref, ...props }: WebPageProps) {
      useImperativeHandle(ref, () => ({ postMessage: receiveMessage }));
      useEffect(() => {
        currentProps = { ref, ...props };
      });
      useEffect(() => currentProps.onMessage(JSON.stringify({ type: 'ready' })), []);
      return null;
    },
  };

  function receiveMessage(text: string) {
    const message: AppMessage = JSON.parse(text);
    page.messages.push(message);
    if (message.type === 'start') page.scene = message.scene;
    if (message.type === 'updateScene') page.scene = { ...page.scene!, ...message.changes };
    if (message.type === 'request') {
      const reply = {
        type: 'reply',
        requestId: message.requestId,
        output: page.replies[message.name],
      };
      currentProps.onMessage(JSON.stringify(reply));
    }
  }

  return page;
}
