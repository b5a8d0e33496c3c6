import { useMemo } from 'react';
import type { Rotation, Template } from '@shiftworth/records';
import { rotationsSlot, templatesSlot } from '../store/rota/rotaSlots';
import { jobsSlot } from '../store/slots';
import { useLoadedSlot } from './useLoadedSlot';
import { useSlot, type Loadable } from './useSlot';

export interface Rota {
  templates: Template[];
  rotations: Rotation[];
}

/** Leaves out whatever would plan a shift for an archived job. */
export function useRota(): Loadable<Rota> {
  const jobs = useSlot(jobsSlot);
  const { data: allTemplates, error: templatesError } =
    useLoadedSlot(templatesSlot);
  const { data: allRotations, error: rotationsError } =
    useLoadedSlot(rotationsSlot);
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
  return { data, error: templatesError ?? rotationsError };
}
