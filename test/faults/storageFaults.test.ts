import fc from 'fast-check';
import { HOUR } from '@shiftworth/pay';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { readSnapshot } from '../../mobile/src/store/backup/snapshot';
import { daysOf } from '../builders';
import { ACTIONS, choicesFor } from './actions';
import { launch, launchWith, NOW } from './barePhone';
import { expectSound } from './expectSound';
import { FAULTS, trapWrite } from './faults';

const SEED = 8;
const STEPS = 200;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** What screens would show. New ids differ from run to run, so they are left out. */
async function shownOn({ store }) {
  return JSON.stringify(await readSnapshot(store), null, 1).replace(UUID, '');
}

async function perform(phone, { name, choices }) {
  try {
    await ACTIONS[name](phone, choices);
    return 'confirmed';
  } catch (error) {
    return error.message;
  }
}

function launchBefore({ stored, account, now }) {
  return launch({ storage: createMemoryStorage(stored), account, now });
}

/** Runs the random actions with no fault, and notes what each began from and led to. */
async function rehearse() {
  const script = fc.sample(
    fc.noBias(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat())),
    { seed: SEED, numRuns: STEPS },
  );
  let phone = await launchWith({ shifts: daysOf([8, 0, 10]) });
  await phone.addPhoto();
  await phone.backUp();

  const steps = [];
  const lastChoices = name =>
    steps.findLast(step => step.name === name)?.choices;
  for (const [name, roll] of script) {
    const step = {
      name,
      choices: {
        ...choicesFor(roll, await phone.records()),
        deleted: lastChoices('delete')?.shift,
        unplanned: lastChoices('unplan')?.plan,
      },
      stored: Object.fromEntries(phone.storage.values),
      account: phone.account,
      now: NOW + (steps.length * HOUR) / 2,
    };
    phone = await launchBefore(step);
    const before = await shownOn(phone);
    const outcome = await perform(phone, step);
    const after = await shownOn(phone);
    const writes = phone.storage.writes.length;
    steps.push({ ...step, before, outcome, after, writes });
  }
  return steps;
}

let rehearsed;
beforeAll(async () => {
  rehearsed = await rehearse();
});

test('the seed makes every kind of action change the records', () => {
  const effective = rehearsed.filter(({ before, after }) => before !== after);
  expect(new Set(effective.map(({ name }) => name))).toEqual(
    new Set(Object.keys(ACTIONS)),
  );
});

test('without a fault, an action is refused only by a rule, and then writes nothing', () => {
  for (const { outcome, writes } of rehearsed.filter(
    step => step.outcome !== 'confirmed',
  )) {
    expect(outcome).toMatch(/^validation\.|^failures\.jobGone$/);
    expect(writes).toBe(0);
  }
});

test('each launch shows what the action before it left', () => {
  expect(rehearsed.slice(1).map(({ before }) => before)).toEqual(
    rehearsed.slice(0, -1).map(({ after }) => after),
  );
});

test.each(FAULTS)(
  'an action is whole or absent when any one write $name',
  async fault => {
    for (const step of rehearsed) {
      for (let write = 0; write < step.writes; write++) {
        const phone = await launchBefore(step);
        await shownOn(phone);
        const trap = trapWrite(phone.storage, fault, write);
        const outcome = await trap.outcomeOf(perform(phone, step));

        const expected = fault.arrives ? step.after : step.before;
        expect(await shownOn(await phone.relaunch())).toBe(expected);
        await expectSound(phone);
        if (!fault.kills) {
          expect(outcome).toBe(
            fault.arrives ? 'confirmed' : 'failures.notSaved',
          );
          expect(await shownOn(phone)).toBe(expected);
        }
      }
    }
  },
);
