import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import { name } from '../../mobile/app.json';
import { openDeviceAuth } from '../../mobile/src/services/cloud/openDeviceAuth';
import { createDeviceServices } from '../../mobile/src/services/createDeviceServices';
import { createEmulatedCloud } from '../cloud/createEmulatedCloud';
import { devStack, LOOPBACK } from '../cloud/stacks';
import { DevShell } from '../DevShell';

// The Android emulator reaches the computer that it runs on at this address.
const host = Platform.OS === 'android' ? '10.0.2.2' : LOOPBACK;

const services = {
  ...createDeviceServices(),
  cloud: createEmulatedCloud(openDeviceAuth, devStack, host),
};

function Root() {
  return <DevShell services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
