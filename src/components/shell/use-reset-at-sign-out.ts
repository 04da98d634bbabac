import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { subscribeToSignOut } from '@/application/account/subscribe-to-sign-out';
import { useServices } from '@/application/core/use-services';

/**
 * Replaces all routes with a new instance of the selected tab, which discards every screen's state
 * and parameters. Call it in the layout of the tabs.
 */
export function useResetAtSignOut(): void {
  const { session } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      subscribeToSignOut(session, () => {
        const tabs = navigation.getState()?.routes.find(({ name }) => name === '(tabs)')?.state;
        const tabName = tabs?.routes[tabs.index ?? 0].name ?? 'index';
        const tabsRoute = { name: '(tabs)', state: { routes: [{ name: tabName }] } };
        navigation.dispatch(CommonActions.reset({ routes: [tabsRoute] }));
      }),
    [navigation, session],
  );
}
