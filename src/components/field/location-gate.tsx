import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationAccess } from '@/application/field/field-ports';
import {
  useLocationAccess,
  useOpenLocationSettings,
  useRequestLocationAccess,
} from '@/application/field/use-location-access';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { QueryFallback } from '@/ui/query-fallback';
import { Screen } from '@/ui/screen';

function AccessExplanation({
  access,
}: {
  access: Exclude<LocationAccess, 'granted'>;
}): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenLocationSettings(access);
  const requestAccess = useRequestLocationAccess();
  const canPrompt = access === 'undetermined';
  const reason = canPrompt ? 'denied' : access;
  return (
    <EmptyState
      glyph={LocateOff}
      tone={canPrompt ? 'info' : 'warning'}
      title={t(`locationAccess.${reason}Title`)}
      message={t(`locationAccess.${reason}Message`)}
    >
      {canPrompt && <Button isLarge label={t('common.continue')} onPress={requestAccess} />}
      <Button
        isLarge={!canPrompt}
        variant={canPrompt ? 'secondary' : 'primary'}
        label={t('common.openSettings')}
        onPress={openSettings}
      />
    </EmptyState>
  );
}

interface LocationGateProps {
  title: string;
  /** An action that needs no location, shown below the explanation. */
  footer?: ReactNode;
  /** A whole screen, mounted only while precise location is available. */
  children: ReactElement;
}

export function LocationGate({ title, footer, children }: LocationGateProps): ReactElement {
  const query = useLocationAccess();
  if (query.data === 'granted') {
    return children;
  }
  return (
    <Screen title={title} footer={footer}>
      {query.data ? <AccessExplanation access={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
