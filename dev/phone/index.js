import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from '../../mobile/app.json';
import { createDeviceServices } from '../../mobile/src/services/createDeviceServices';
import { DevShell } from '../DevShell';

const services = createDeviceServices();

function Root() {
  return <DevShell services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
