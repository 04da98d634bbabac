import type { ProjectAdapters } from '@/application/project/project-services';
import { createProjectAdapters } from '@/infrastructure/project/create-project-adapters';
import { MemoryMediaStore } from './memory-media-store';

export const devMediaStore = new MemoryMediaStore();

export function createDevProjectAdapters(): ProjectAdapters {
  return { ...createProjectAdapters(), mediaStore: devMediaStore };
}
