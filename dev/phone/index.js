import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from '../../mobile/app.json';
import { openDeviceAuth } from '../../mobile/src/services/cloud/openDeviceAuth';
import { createDeviceServices } from '../../mobile/src/services/createDeviceServices';
import { createEmulatedCloud } from '../cloud/createEmulatedCloud';
import { devStack } from '../cloud/stacks';
import { DevShell } from '../DevShell';

const services = {
  ...createDeviceServices(),
  // Android reaches this address through `adb reverse`. See docs/phone.md.
  cloud: createEmulatedCloud(openDeviceAuth, devStack),
};

function Root() {
  return <DevShell services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
