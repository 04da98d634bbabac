import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import type { ChatMessage } from '@/domain/chat/chat-message';
import { runInBackground } from '../core/background-task';
import { useAccount } from '../account/use-account';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import { getThreadQueryKey } from './support-chat';

const POLL_INTERVAL_MS = 10_000;

/** The stored messages of the signed-in account. It makes no request. */
export function useChatMessages(): UseQueryResult<ChatMessage[]> {
  const { chatRepository } = useServices();
  const uid = useAccount()?.uid;
  return useQuery({
    queryKey: getThreadQueryKey(uid),
    queryFn: uid ? () => chatRepository.listMessages(uid) : skipToken,
  });
}

export function useUnreadMessageCount(): number {
  const { data: messages = [] } = useChatMessages();
  return messages.filter(({ isRead }) => !isRead).length;
}

/** Syncs the thread each time the calling screen gains focus. */
export function useSyncThreadOnFocus(): void {
  const services = useServices();
  const uid = useAccount()?.uid;
  useFocusEffect(
    useCallback(() => {
      if (uid) {
        runInBackground(services, services.supportChat.syncThread(uid));
      }
    }, [services, uid]),
  );
}

/** Syncs the thread repeatedly while the app is online and in the foreground. */
export function usePollThread(uid: string): UseQueryResult<null> {
  const { appState, supportChat } = useServices();
  const isOnline = useIsOnline();
  const { isForeground } = useStore(appState);
  return useQuery({
    queryKey: ['chat', uid, 'poll'],
    queryFn: () => supportChat.syncThread(uid).then(() => null),
    enabled: isOnline && isForeground,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Marks replies as read while the calling screen is mounted. */
export function useMarkThreadRead(uid: string): void {
  const services = useServices();
  const unreadCount = useUnreadMessageCount();
  const { mutate: markThreadRead } = useMutation({
    mutationFn: () => services.supportChat.markThreadRead(uid),
    onSuccess: () => runInBackground(services, services.supportChat.syncThread(uid)),
  });
  useEffect(() => {
    if (unreadCount > 0) {
      markThreadRead();
    }
  }, [unreadCount, markThreadRead]);
}
