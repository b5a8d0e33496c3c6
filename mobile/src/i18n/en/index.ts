import account from './account.json';
import backup from './backup.json';
import community from './community.json';
import device from './device.json';
import diary from './diary.json';
import editor from './editor.json';
import failures from './failures.json';
import history from './history.json';
import importing from './importing.json';
import job from './job.json';
import jobs from './jobs.json';
import lock from './lock.json';
import onboarding from './onboarding.json';
import pay from './pay.json';
import payslip from './payslip.json';
import planned from './planned.json';
import premium from './premium.json';
import report from './report.json';
import rota from './rota.json';
import settings from './settings.json';
import shift from './shift.json';
import simulator from './simulator.json';
import stats from './stats.json';
import today from './today.json';
import ui from './ui.json';
import units from './units.json';
import validation from './validation.json';

export const en = {
  account,
  backup,
  community,
  device,
  diary,
  editor,
  failures,
  history,
  importing,
  job,
  jobs,
  lock,
  onboarding,
  pay,
  payslip,
  planned,
  premium,
  report,
  rota,
  settings,
  shift,
  simulator,
  stats,
  today,
  ui,
  units,
  validation,
};
