import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/platform/services';
import type { WebPageHandle } from '@/platform/webPage';
import { createThemedStyles } from '@/ui/theme';

import { readBasemapRange } from '../basemapBridge';
import { getCamera, markStartUpComplete, setView } from '../mapStore';
import type { MapScene, PageMessage } from '../messages';
import {
  connectPage,
  disconnectPage,
  markPageUnavailable,
  receiveReply,
  sendToPage,
} from '../pageConnection';
import { getSceneChanges } from '../sceneChanges';

export type MapEvent = Extract<
  PageMessage,
  { type: 'pointTapped' | 'buoyTapped' | 'reportsTapped' | 'texturesInvalid' | 'texturesDrawn' }
>;

interface MapViewProps {
  scene: MapScene;
  onEvent: (event: MapEvent) => void;
  /** The phone has no WebGL 2, so the page will draw nothing. */
  onUnavailable: () => void;
}

/** Hosts the map page, keeps it in step with `scene`, and restarts it when its process dies. */
export function MapView({ scene, onEvent, onUnavailable }: MapViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { WebPage, assets } = useServices();
  const pageRef = useRef<WebPageHandle>(null);
  const sentSceneRef = useRef<MapScene | null>(null);
  const [pageKey, setPageKey] = useState(0);

  const { data: html } = useQuery({
    queryKey: ['mapPage'],
    queryFn: async () => new TextDecoder().decode(await assets.readBytes('mapPage')),
    staleTime: Infinity,
    throwOnError: true,
  });

  useEffect(() => {
    const changes = sentSceneRef.current && getSceneChanges(sentSceneRef.current, scene);
    if (!changes) return;
    sentSceneRef.current = scene;
    sendToPage({ type: 'updateScene', changes });
  }, [scene]);

  useEffect(() => disconnectPage, []);

  function restartPage() {
    disconnectPage();
    sentSceneRef.current = null;
    setPageKey((key) => key + 1);
  }

  function handleMessage(text: string) {
    const message = JSON.parse(text) as PageMessage;
    switch (message.type) {
      case 'ready':
        sentSceneRef.current = scene;
        return connectPage((reply) => pageRef.current?.postMessage(reply), {
          type: 'start',
          camera: getCamera(),
          scene,
        });
      case 'webglUnavailable':
        markPageUnavailable();
        markStartUpComplete();
        return onUnavailable();
      case 'contextLost':
        return restartPage();
      case 'readBasemap':
        return void readBasemapRange(assets, message).then(sendToPage);
      case 'cameraChanged':
        return setView(message.camera, message.bounds);
      case 'reply':
      case 'replyError':
        return receiveReply(message);
      default:
        return onEvent(message);
    }
  }

  return (
    <View
      accessible
      aria-label={t('map.label')}
      accessibilityHint={t('map.hint')}
      style={styles.map}
    >
      {html !== undefined && (
        // TalkBack would otherwise also stop on the page and its canvas.
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <WebPage
            key={pageKey}
            ref={pageRef}
            html={html}
            onMessage={handleMessage}
            onProcessTerminated={restartPage}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) =>
  StyleSheet.create({
    map: { ...StyleSheet.absoluteFill, backgroundColor: palette.mapSpace },
  }),
);
