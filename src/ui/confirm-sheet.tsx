import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './bottom-sheet';
import { Button } from './button';
import { Text } from './text';
import type { Sheet } from './use-sheet';

interface ConfirmSheetProps {
  sheet: Sheet;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  sheet,
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet sheet={sheet} title={title}>
      <Text color="textSecondary">{message}</Text>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => sheet.close().then(() => onConfirm())}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={sheet.close} />
    </BottomSheet>
  );
}
