import device from './device.json';
import failures from './failures.json';
import job from './job.json';
import onboarding from './onboarding.json';
import pay from './pay.json';
import shift from './shift.json';
import today from './today.json';
import ui from './ui.json';
import units from './units.json';
import validation from './validation.json';

export const en = {
  device,
  failures,
  job,
  onboarding,
  pay,
  shift,
  today,
  ui,
  units,
  validation,
};
