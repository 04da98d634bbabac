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
import { signInTestLogin } from './test-logins';

type MenuActions = Record<string, () => unknown>;

function listLoginActions(services: Services): MenuActions {
  return {
    'Sign in as free user': () => signInTestLogin(services, { email: 'free@example.test' }),
    'Sign in as paid user': () =>
      signInTestLogin(services, { email: 'paid@example.test', plan: 'pro' }),
    'Sign in as new free user': () => signInTestLogin(services),
    'Sign in as new paid user': () => signInTestLogin(services, { plan: 'pro' }),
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
  const actions = {
    ...listLoginActions(services),
    ...listStoreActions(services),
    ...(account && listAccountActions(services, account.uid)),
  };
  return (
    <ListGroup title="Account and billing">
      {Object.entries(actions).map(([title, action]) => (
        <ListRow key={title} title={title} onPress={() => runAction(action)} />
      ))}
    </ListGroup>
  );
}
