import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useSnapshot } from 'valtio';

import { Root } from '@/shell/Root';

import { controls } from './controlsStore';
import { previewServices } from './previewServices';

function PreviewApp() {
  return <Root services={previewServices} fontScale={useSnapshot(controls).fontScale} />;
}

registerRootComponent(PreviewApp);
