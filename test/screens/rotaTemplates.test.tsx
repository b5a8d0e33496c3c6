import { aJob, aShift } from '../builders';
import { fill, pick, tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { openHistory } from './historySteps';

async function addStarters(options?) {
  const phone = await openHistory(options);
  await tap('Calendar');
  await tap('Set up your rota');
  await tap('Start with Early, Late and Night');
  return phone;
}

async function planFriday(template = 'Early') {
  await tap('Back');
  await tap(`${template}, Warehouse`);
  await tap(/^Friday 20 March/);
}

test('a tap plans the picked template, and another removes it', async () => {
  await addStarters();
  await planFriday();
  expectLabel('Friday 20 March. Planned 06:00 – 14:00, Early, Warehouse, 8 h');
  await tap(/^Friday 20 March/);
  expectLabel('Friday 20 March. No shifts');
});

test('a template made from a shift keeps its break', async () => {
  await openHistory({ shifts: [aShift({ breaks: [['12:00', '12:30']] })] });
  await tap('Calendar');
  await tap(/^Monday 2 March/);
  await tap('Save as template');
  await fill('Template name', 'Office');
  await tap('Save');
  await planFriday('Office');
  expectLabel(
    'Friday 20 March. Planned 09:00 – 17:00, Office, Warehouse, 7 h 30 min',
  );
});

test('a template can be renamed and retimed', async () => {
  await addStarters();
  await tap('Early');
  await fill('Template name', 'Dawn');
  await pick('Start', '05:00');
  await tap('Save');
  await planFriday('Dawn');
  expectLabel('Friday 20 March. Planned 05:00 – 14:00, Dawn, Warehouse, 9 h');
});

test('a break outside the template is refused until it is moved', async () => {
  await addStarters();
  await tap('Early');
  await tap('Add break');
  await pick('Break 1 start', '15:00');
  await tap('Save');
  expectText(/inside the shift/);
  await pick('Break 1 start', '10:00');
  await tap('Save');
  await planFriday();
  expectLabel(/^Friday 20 March.*7 h 30 min/);
});

test('deleting a job takes its plans, templates and rotations', async () => {
  const phone = await addStarters({
    jobs: [aJob(), aJob({ id: 'cafe', name: 'Café' })],
  });
  await tap('Add rotation');
  await tap('24/48');
  await tap('Save');
  await planFriday();
  await tap('Settings');
  await tap('Jobs and rates');
  await tap('Warehouse');
  await tap('Delete job');
  await tap('Delete');
  const stored = ['templates', 'rotations', 'planned/days'].map(key =>
    phone.services.storage.values.get(key),
  );
  expect(stored).toEqual(['[]', '[]', '[]']);
});
