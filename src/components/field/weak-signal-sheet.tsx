import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { formatAccuracy } from '@/domain/positioning/format-uncertainty';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import type { Sheet } from '@/ui/use-sheet';

interface WeakSignalSheetProps {
  sheet: Sheet;
  /** Undefined until there is a position to ask about. */
  accuracyM: number | undefined;
  onKeep: () => void;
}

/** Asks before a position with a weak signal is stored. */
export function WeakSignalSheet({
  sheet,
  accuracyM = 0,
  onKeep,
}: WeakSignalSheetProps): ReactElement {
  const { t } = useTranslation();
  const accuracy = formatAccuracy(accuracyM, useFormatters());
  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('gpsSignal.weak')}
      message={[t('gpsSignal.weakQuestion', { accuracy }), t('gpsSignal.advice')].join(' ')}
      confirmLabel={t('gpsSignal.keepWeak')}
      onConfirm={onKeep}
    />
  );
}
