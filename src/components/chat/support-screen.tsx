import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/application/account/use-account';
import { useRequireAccount } from '@/application/account/use-require-account';
import { useChatDraft } from '@/application/chat/use-chat-composer';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';
import { ThreadStatus } from './thread-status';

function ThreadScreen({ uid }: { uid: string }): ReactElement {
  const { t } = useTranslation();
  const { data: draft = '', isPending } = useChatDraft(uid);
  return (
    <Screen
      title={t('support.title')}
      isScrollable={false}
      footer={!isPending && <MessageComposer uid={uid} initialBody={draft} />}
    >
      <ThreadStatus uid={uid} />
      <MessageList uid={uid} />
    </Screen>
  );
}

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const requireAccount = useRequireAccount();
  if (account) {
    return <ThreadScreen key={account.uid} uid={account.uid} />;
  }
  return (
    <Screen title={t('support.title')}>
      <EmptyState
        glyph={MessageCircle}
        title={t('support.emptyTitle')}
        message={t('support.signInMessage')}
      >
        <Button label={t('signIn.title')} onPress={requireAccount} />
      </EmptyState>
    </Screen>
  );
}
