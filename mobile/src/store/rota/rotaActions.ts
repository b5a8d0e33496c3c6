import {
  hasWorkingDay,
  type Rotation,
  type Template,
} from '@shiftworth/records';
import { requireRates } from '../checkShift';
import type { Draft } from '../core/draft';
import type { RecordStore } from '../core/recordStore';
import { rotationsSlot, templatesSlot } from './rotaSlots';

export function saveTemplates(store: RecordStore, templates: Template[]) {
  return store.change(draft => putTemplates(draft, templates));
}

export function deleteTemplate(store: RecordStore, templateId: string) {
  return store.change(draft =>
    dropTemplates(draft, ({ id }) => id === templateId),
  );
}

/** `templates` are those of its cycle, which may be new too. */
export function saveRotation(
  store: RecordStore,
  rotation: Rotation,
  templates: Template[],
) {
  return store.change(async draft => {
    await putTemplates(draft, templates);
    await draft.update(rotationsSlot, saved => withRecord(saved, rotation));
  });
}

export function deleteRotation(store: RecordStore, rotationId: string) {
  return store.change(draft =>
    draft.update(rotationsSlot, saved =>
      saved.filter(({ id }) => id !== rotationId),
    ),
  );
}

/** Their days in rotations become days off, and a rotation left with no other days goes too. */
export async function dropTemplates(
  draft: Draft,
  isDropped: (template: Template) => boolean,
) {
  const kept = (await draft.read(templatesSlot)).filter(
    template => !isDropped(template),
  );
  draft.write(templatesSlot, kept);
  await draft.update(rotationsSlot, rotations =>
    rotations
      .map(rotation => ({
        ...rotation,
        days: rotation.days.map(day =>
          kept.some(({ id }) => id === day) ? day : null,
        ),
      }))
      .filter(({ days }) => hasWorkingDay(days)),
  );
}

async function putTemplates(draft: Draft, templates: Template[]) {
  await requireRates(draft, templates);
  await draft.update(templatesSlot, saved =>
    templates.reduce(withRecord<Template>, saved),
  );
}

function withRecord<T extends { id: string }>(records: T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map(other => (other.id === record.id ? record : other))
    : [...records, record];
}
