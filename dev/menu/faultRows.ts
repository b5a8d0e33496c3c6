import type { FakeBilling } from '../standIns/fakeBilling';
import type { SwitchableNetwork } from '../standIns/switchableNetwork';
import type { DevMenuRow } from './DevMenu';

interface Faulty {
  storage: { failWrites: boolean };
  network: SwitchableNetwork;
  billing: FakeBilling;
}

function flagRow<Flag extends string>(
  label: string,
  standIn: Record<NoInfer<Flag>, boolean>,
  flag: Flag,
): DevMenuRow {
  return {
    label,
    onSwitch(on) {
      standIn[flag] = on;
    },
  };
}

export function faultRows({ storage, network, billing }: Faulty): DevMenuRow[] {
  return [
    { label: 'Offline', onSwitch: on => network.setOnline(!on) },
    flagRow('Fail storage writes', storage, 'failWrites'),
    flagRow('Billing fails', billing, 'fails'),
    flagRow('Billing cancels', billing, 'cancels'),
    flagRow('Billing is slow', billing, 'slow'),
  ];
}
