import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/createDeviceServices';

import { DevMenu } from './DevMenu';
import { createRemoteServices, DEV_SERVER_PORT } from './standIns';

// On a phone, localhost is the phone. The server runs on the computer that runs Metro.
const [metroHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const services = { ...createDeviceServices(), ...createRemoteServices(`http://${metroHost}:${DEV_SERVER_PORT}`) };

export default function PhoneApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <DevMenu />
    </>
  );
}
