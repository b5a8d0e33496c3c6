import { tap } from '../support';
import { launchWith } from './journeys';

export async function openJobs() {
  await tap('Settings');
  await tap('Jobs and rates');
}

/** Launches the app, and opens the editor of the job named Warehouse. */
export async function editJob(options?: Parameters<typeof launchWith>[0]) {
  const phone = await launchWith(options);
  await openJobs();
  await tap('Warehouse');
  return phone;
}

/** From the list of jobs. */
export async function backToToday() {
  await tap('Back');
  await tap('Today');
}
