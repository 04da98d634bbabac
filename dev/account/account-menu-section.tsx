import { useMutation } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { refreshEntitlement } from '@/application/account/subscription';
import { useAccount } from '@/application/account/use-account';
import { useServices } from '@/application/core/use-services';
import type { Services } from '@/application/services';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import type { Sheet } from '@/ui/use-sheet';
import { writeEmulatorEntitlement } from './emulator-admin';
import { getFakeBilling } from './fake-billing';
import { signInTestLogin, type TestLogin } from './test-logins';

type MenuActions = Record<string, () => unknown>;

function listLoginActions(services: Services): MenuActions {
  async function signIn(login?: TestLogin): Promise<void> {
    await signInTestLogin(services, login);
    await services.deviceSettings.updateState((settings) => ({
      ...settings,
      hasCompletedOnboarding: true,
    }));
  }

  return {
    'Sign in as free user': () => signIn({ email: 'free@example.test' }),
    'Sign in as paid user': () => signIn({ email: 'paid@example.test', plan: 'pro' }),
    'Sign in as new free user': () => signIn(),
    'Sign in as new paid user': () => signIn({ plan: 'pro' }),
  };
}

function listStoreActions(services: Services): MenuActions {
  const billing = getFakeBilling(services);
  return {
    'Cancel the next purchase': () => billing.setNextOutcome('cancellation'),
    'Fail the next purchase': () => billing.setNextOutcome('failure'),
    'Add a purchase to restore': () => billing.addRestorablePurchase(),
  };
}

function listAccountActions(services: Services, uid: string): MenuActions {
  const billing = getFakeBilling(services);
  return {
    'Renew the subscription': async () => {
      billing.renewSubscription();
      await refreshEntitlement(services, uid);
    },
    'Let the subscription lapse': async () => {
      billing.lapseSubscription();
      // The plan of a test login is a grant, which a lapse in the store does not end.
      const planExpiresAt = services.clock.now() - millisecondsInDay;
      await writeEmulatorEntitlement(uid, { plan: 'pro', planExpiresAt });
      await refreshEntitlement(services, uid);
    },
  };
}

export function AccountMenuSection({ sheet }: { sheet: Sheet }): ReactElement {
  const services = useServices();
  const account = useAccount();
  const { mutate: runAction } = useMutation({
    mutationFn: async (action: () => unknown) => action(),
    onSettled: () => sheet.close(),
  });
  const billingActions = {
    ...listStoreActions(services),
    ...(account && listAccountActions(services, account.uid)),
  };
  const renderRows = (actions: MenuActions): ReactElement[] =>
    Object.entries(actions).map(([title, action]) => (
      <ListRow key={title} title={title} onPress={() => runAction(action)} />
    ));
  return (
    <>
      <ListGroup
        title="Test logins"
        footnote="Any other address works on the Sign in screen: npm run dev prints its code."
      >
        {renderRows(listLoginActions(services))}
      </ListGroup>
      <ListGroup title="Billing">{renderRows(billingActions)}</ListGroup>
    </>
  );
}
