import { useState } from 'react';
import type { Job, Template } from '@shiftworth/records';
import {
  STARTER_ROTATIONS,
  STARTER_TEMPLATES,
  type StarterTemplate,
} from '@shiftworth/reports';
import { useStarterTemplate } from '../../hooks/useStarterTemplate';

/** The saved templates, then starting points for what they lack. Those are saved only if the cycle uses them. */
export function useTemplateChoices(saved: Template[], job: Job) {
  const fromStarter = useStarterTemplate();
  const standsIn = (starter: StarterTemplate) => (template: Template) =>
    template.jobId === job.id && template.lengthMin === starter.lengthMin;
  const [choices] = useState(() => {
    const needed = new Set(STARTER_ROTATIONS.map(({ template }) => template));
    const starters = [
      ...(saved.length === 0 ? STARTER_TEMPLATES : []),
      ...[...needed].filter(starter => !saved.some(standsIn(starter))),
    ];
    return [...saved, ...starters.map(starter => fromStarter(starter, job))];
  });
  return {
    choices,
    choiceFor: (starter: StarterTemplate) => choices.find(standsIn(starter)),
  };
}
