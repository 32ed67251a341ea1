import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useWindowDimensions } from 'react-native';

import { createDeviceServices } from '@/platform/device/deviceServices';
import { Root } from '@/shell/Root';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API');

const services = createDeviceServices(apiUrl);

function DeviceApp() {
  const { fontScale } = useWindowDimensions();
  return <Root services={services} fontScale={fontScale} />;
}

registerRootComponent(DeviceApp);
