import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../mobile/src/App';
import type { Services } from '../mobile/src/services';
import { loadSampleData } from './loadSampleData';
import { breakableStorage } from './menu/breakableStorage';
import { DevMenu, type DevMenuRow } from './menu/DevMenu';

interface Props {
  services: Services;
  showMenu?: boolean;
}

/** The app with the dev menu on its edge, for the phone's dev entry and the preview. */
export function DevShell({ services, showMenu = true }: Props) {
  const devServices = useMemo(
    () => ({ ...services, storage: breakableStorage(services.storage) }),
    [services],
  );
  const [launches, setLaunches] = useState(0);
  const relaunch = () => setLaunches(count => count + 1);

  const rows: DevMenuRow[] = [
    {
      label: 'Load sample data',
      onPress: () => loadSampleData(services).then(relaunch),
    },
    {
      label: 'Fail storage writes',
      onSwitch(on) {
        devServices.storage.failWrites = on;
      },
    },
    {
      label: 'Erase everything',
      async onPress() {
        await services.storage.clear();
        await services.reminders.replaceAll([]);
        relaunch();
      },
    },
  ];

  return (
    <View style={styles.shell}>
      <App key={launches} services={devServices} />
      {showMenu && <DevMenu rows={rows} />}
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1 } });
