import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncThreadOnFocus, useUnreadMessageCount } from '@/application/chat/use-support-thread';
import { Badge } from '@/ui/badge';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';

export function HelpGroup(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  useSyncThreadOnFocus();
  return (
    <ListGroup title={t('settings.help')} footnote={t('common.disclaimer')}>
      <ListRow
        glyph={BookOpen}
        title={t('settings.guide')}
        onPress={() => router.navigate('/guide')}
      />
      <ListRow
        glyph={MessageCircle}
        title={t('support.title')}
        onPress={() => router.navigate('/support')}
      >
        {unreadCount > 0 && (
          <Badge tone="info" label={t('support.unread', { count: unreadCount })} />
        )}
      </ListRow>
      <ListRow
        glyph={Scale}
        title={t('settings.licences')}
        onPress={() => router.navigate('/licences')}
      />
    </ListGroup>
  );
}
