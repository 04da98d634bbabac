import { useStore } from 'zustand';
import type { Guide } from '@/domain/guide/guide';
import { useServices } from '../core/use-services';

export function useGuide(): Guide {
  return useStore(useServices().guide);
}
