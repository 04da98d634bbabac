import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useChatMessages, useMarkThreadRead } from '@/application/chat/use-support-thread';
import { EmptyState } from '@/ui/empty-state';
import { QueryFallback } from '@/ui/query-fallback';
import { SPACING } from '@/ui/tokens';
import { VirtualList } from '@/ui/virtual-list';
import { MessageBubble } from './message-bubble';

/** Opens at the newest message, and follows new ones within one viewport of the end. */
const CHAT_SCROLL_BEHAVIOUR = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 1 };

export function MessageList({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const query = useChatMessages();
  useMarkThreadRead(uid);

  if (!query.isSuccess) {
    return <QueryFallback query={query} />;
  }
  if (query.data.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.emptyContent}>
        <EmptyState
          glyph={MessageCircle}
          title={t('support.emptyTitle')}
          message={t('support.emptyMessage')}
        />
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageBubble message={item} />}
      maintainVisibleContentPosition={CHAT_SCROLL_BEHAVIOUR}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  emptyContent: { flexGrow: 1 },
});
