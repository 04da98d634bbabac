import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { QueryFallback } from '@/ui/query-fallback';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';

export interface RouteProps<Data> {
  /** The title of the loading and error states. */
  title: string;
  renderScreen: (data: Data) => ReactElement;
}

interface QueryRouteProps<Data> extends RouteProps<Data> {
  /** Shown for null data. The default speaks of an item. */
  missingMessage?: string;
  /** Null data means that the route's subject does not exist. */
  query: UseQueryResult<Data | null>;
}

/** Shows the loading, error and not-found states of a screen that needs `query`. */
export function QueryRoute<Data>({
  title,
  missingMessage,
  query,
  renderScreen,
}: QueryRouteProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data === undefined) {
    return (
      <Screen title={title}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (query.data === null) {
    return (
      <Screen title={title}>
        <EmptyState
          glyph={SearchX}
          tone="neutral"
          title={missingMessage ?? t('errors.item-not-found')}
        >
          <Button label={t('common.close')} onPress={closeScreen} />
        </EmptyState>
      </Screen>
    );
  }
  return renderScreen(query.data);
}
