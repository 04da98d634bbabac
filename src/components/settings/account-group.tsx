import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/application/account/use-account';
import { useRequireAccount } from '@/application/account/use-require-account';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { usePlanDescription } from '../account/use-plan-description';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const requireAccount = useRequireAccount();
  const planDescription = usePlanDescription();
  return (
    <ListGroup title={t('settings.account')}>
      {account ? (
        <ListRow glyph={UserRound} title={t('signIn.emailLabel')} description={account.email} />
      ) : (
        <ListRow
          glyph={UserRound}
          title={t('signIn.title')}
          description={t('settings.signInHint')}
          onPress={requireAccount}
        />
      )}
      <ListRow
        glyph={CreditCard}
        title={t('settings.subscription')}
        description={planDescription}
        onPress={() => router.navigate('/paywall')}
      />
    </ListGroup>
  );
}
