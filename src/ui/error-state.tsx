import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '@/i18n/translate-error';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState glyph={CircleAlert} tone="danger" title={translateError(t, error)}>
      {onRetry && <Button variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />}
    </EmptyState>
  );
}
