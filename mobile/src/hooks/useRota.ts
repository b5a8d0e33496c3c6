import { useMemo } from 'react';
import type { Rotation, Template } from '@shiftworth/records';
import { rotationsSlot, templatesSlot } from '../store/rota/rotaSlots';
import { jobsSlot } from '../store/slots';
import { useSlot, useSlots, type Loadable } from './useSlot';

export interface Rota {
  templates: Template[];
  rotations: Rotation[];
}

const TEMPLATE_SLOTS = [templatesSlot];
const ROTATION_SLOTS = [rotationsSlot];

/** Leaves out whatever would plan a shift for an archived job. */
export function useRota(): Loadable<Rota> {
  const jobs = useSlot(jobsSlot);
  const templateSlots = useSlots(TEMPLATE_SLOTS);
  const rotationSlots = useSlots(ROTATION_SLOTS);
  const allTemplates = templateSlots.data?.[0];
  const allRotations = rotationSlots.data?.[0];
  const data = useMemo(() => {
    if (!allTemplates || !allRotations) {
      return undefined;
    }
    const templates = allTemplates.filter(({ jobId }) =>
      jobs.some(({ id, archived }) => id === jobId && !archived),
    );
    const rotations = allRotations.filter(({ days }) =>
      days.every(day => day === null || templates.some(({ id }) => id === day)),
    );
    return { templates, rotations };
  }, [jobs, allTemplates, allRotations]);
  return { data, error: templateSlots.error ?? rotationSlots.error };
}
