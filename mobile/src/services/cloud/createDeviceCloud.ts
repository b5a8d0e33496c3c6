import { firebaseProject } from '../../config/firebaseProject';
import type { Cloud } from '.';
import { createCloud } from './createCloud';
import { openDeviceAuth } from './openDeviceAuth';

export function createDeviceCloud(project = firebaseProject): Cloud | null {
  return (
    project && createCloud(() => openDeviceAuth(project), project.functionsUrl)
  );
}
