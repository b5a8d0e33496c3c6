import { storeRecords } from '../../dev/storeRecords';
import { readSnapshot } from '../../mobile/src/store/backup/snapshot';
import { deleteJob } from '../../mobile/src/store/jobActions';
import { saveCheck } from '../../mobile/src/store/payslipActions';
import { aJob, MONDAY } from '../builders';
import { createPhone } from '../support';

const checkOf = (jobId: string) => ({
  jobId,
  period: { from: MONDAY, to: '2026-03-08' },
  gross: 160,
  minutes: null,
  settledAmount: 0,
});

test('a backup holds the checks of the jobs that remain', async () => {
  const { services } = createPhone();
  const store = await storeRecords(services, {
    settings: services.locale,
    jobs: [aJob(), aJob({ id: 'bar' })],
    shifts: [],
  });
  await saveCheck(store, checkOf('job'));
  await saveCheck(store, checkOf('bar'));
  await deleteJob(store, 'bar');
  expect((await readSnapshot(store)).payslipChecks).toEqual([checkOf('job')]);
});
