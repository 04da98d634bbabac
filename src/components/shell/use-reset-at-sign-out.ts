import { useNavigation } from 'expo-router';
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { subscribeToSignOut } from '@/application/account/subscribe-to-sign-out';
import { useServices } from '@/application/core/use-services';

function createResetAction(stackState: NavigationState): NavigationAction {
  const tabState = stackState.routes.find(({ name }) => name === '(tabs)')?.state;
  const tabName = tabState?.routes[tabState.index ?? 0].name ?? 'index';
  const tabsRoute = { name: '(tabs)', state: { routes: [{ name: tabName }] } };
  // With a partial stack state, the unmounting tab navigator would clear the state of the new one.
  return CommonActions.reset({ ...stackState, index: 0, routes: [tabsRoute] });
}

/**
 * Replaces all routes with a new instance of the selected tab, which discards every screen's state
 * and parameters. Call it in the layout of the tabs.
 */
export function useResetAtSignOut(): void {
  const { session } = useServices();
  const navigation = useNavigation();
  useEffect(
    () => subscribeToSignOut(session, () => navigation.dispatch(createResetAction)),
    [navigation, session],
  );
}
