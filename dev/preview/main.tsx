import { AppRegistry } from 'react-native';
import { DevShell } from '../DevShell';
import { browserServices } from './browserServices';

const showMenu =
  new URLSearchParams(window.location.search).get('menu') !== 'off';

function Preview() {
  return <DevShell services={browserServices} showMenu={showMenu} />;
}

AppRegistry.registerComponent('Shiftworth', () => Preview);
AppRegistry.runApplication('Shiftworth', {
  rootTag: document.getElementById('phone'),
});
