import { z } from 'zod';
import {
  rotationSchema,
  templateSchema,
  type Rotation,
  type Template,
} from '@shiftworth/records';
import type { Slot } from '../core/slot';

export const templatesSlot: Slot<Template[]> = {
  key: 'templates',
  isBackedUp: true,
  schema: z.array(templateSchema),
  empty: [],
};

export const rotationsSlot: Slot<Rotation[]> = {
  key: 'rotations',
  isBackedUp: true,
  schema: z.array(rotationSchema),
  empty: [],
};
