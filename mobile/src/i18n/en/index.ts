import device from './device.json';
import editor from './editor.json';
import failures from './failures.json';
import history from './history.json';
import job from './job.json';
import jobs from './jobs.json';
import lock from './lock.json';
import onboarding from './onboarding.json';
import pay from './pay.json';
import settings from './settings.json';
import shift from './shift.json';
import today from './today.json';
import ui from './ui.json';
import units from './units.json';
import validation from './validation.json';

export const en = {
  device,
  editor,
  failures,
  history,
  job,
  jobs,
  lock,
  onboarding,
  pay,
  settings,
  shift,
  today,
  ui,
  units,
  validation,
};
