import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../mobile/src/App';
import type { Services } from '../mobile/src/services';
import { TEST_LOGINS_TEXT } from './cloud/testLogins';
import { loadSampleData } from './loadSampleData';
import { breakableStorage } from './menu/breakableStorage';
import { DevMenu, type DevMenuRow } from './menu/DevMenu';
import { faultRows } from './menu/faultRows';
import { createFakeBilling } from './standIns/fakeBilling';
import { createSwitchableNetwork } from './standIns/switchableNetwork';

interface Props {
  services: Services;
  showMenu?: boolean;
}

/** The app with the dev menu on its edge, for the phone's dev entry and the preview. */
export function DevShell({ services, showMenu = true }: Props) {
  const devServices = useMemo(
    () => ({
      ...services,
      storage: breakableStorage(services.storage),
      network: createSwitchableNetwork(services.network),
      billing: createFakeBilling(services.clock.now),
    }),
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
      label: 'Become premium',
      onPress: () => devServices.billing.purchase('yearly').then(relaunch),
    },
    ...faultRows(devServices),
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
      {showMenu && <DevMenu rows={rows} note={TEST_LOGINS_TEXT} />}
    </View>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1 } });
