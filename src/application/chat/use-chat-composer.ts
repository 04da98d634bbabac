import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { runInBackground } from '../core/background-task';
import { useServices } from '../core/use-services';

export function useChatDraft(uid: string): UseQueryResult<string> {
  const { chatRepository } = useServices();
  return useQuery({
    queryKey: ['chat', uid, 'draft'],
    queryFn: () => chatRepository.readDraft(uid),
    gcTime: 0,
  });
}

export function useSaveChatDraft(uid: string): (text: string) => void {
  const { chatRepository } = useServices();
  return useMutation({ mutationFn: (text: string) => chatRepository.saveDraft(uid, text) }).mutate;
}

/** Succeeds once the message is stored. It is sent in the background. */
export function useSendChatMessage(uid: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (body: string) => services.supportChat.queueMessage(uid, body),
    onSuccess: () => runInBackground(services, services.chatSync.runNow()),
  });
}
