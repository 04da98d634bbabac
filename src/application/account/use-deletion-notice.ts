import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../core/use-services';

export function useHasDeletionNotice(): boolean {
  return useStore(useServices().session, ({ hasDeletionNotice }) => hasDeletionNotice);
}

export function useDismissDeletionNotice(): () => void {
  const { session } = useServices();
  return useMutation({
    mutationFn: () => session.updateState((state) => ({ ...state, hasDeletionNotice: false })),
  }).mutate;
}
