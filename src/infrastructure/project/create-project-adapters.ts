import type { ProjectAdapters } from '@/application/project/project-services';
import { expoPhotoPicker } from './expo-photo-picker';

export function createProjectAdapters(): ProjectAdapters {
  return { mediaStore: null, photoPicker: expoPhotoPicker };
}
