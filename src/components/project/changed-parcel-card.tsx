import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import type { OutlineChange } from '@/application/project/use-parcel-checks';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/use-sheet';
import { PlanView } from '../plan/plan-view';

interface ChangedParcelCardProps extends OutlineChange {
  itemId: string;
  title: string;
}

export function ChangedParcelCard({
  itemId,
  title,
  savedParcel,
  currentParcel,
}: ChangedParcelCardProps): ReactElement {
  const { t } = useTranslation();
  const { savedParcels } = useServices();
  const { formatArea, formatDate } = useFormatters();
  const confirmationSheet = useSheet();
  const replacement = useMutation({
    mutationFn: () => savedParcels.replaceSnapshot(itemId, currentParcel),
    onSuccess: () => showToast('success', t('parcelChanges.replaced')),
  });
  return (
    <Card>
      <Row canWrap justify="space-between">
        <Text variant="strong" isNumeric>
          {title}
        </Text>
        <Badge tone="warning" label={t('parcelChanges.changed')} />
      </Row>
      <PlanView parcels={[{ ...currentParcel, isHighlighted: true }, savedParcel]} />
      <Row canWrap>
        <Readout
          label={t('parcelChanges.saved')}
          value={formatArea(savedParcel.areaM2)}
          detail={formatDate(savedParcel.fetchedAt)}
        />
        <Readout
          label={t('parcelChanges.current')}
          value={formatArea(currentParcel.areaM2)}
          detail={formatDate(currentParcel.fetchedAt)}
        />
      </Row>
      <Button
        label={t('parcelChanges.replace')}
        isBusy={replacement.isPending}
        onPress={confirmationSheet.open}
      />
      <ConfirmSheet
        sheet={confirmationSheet}
        title={t('parcelChanges.replace')}
        message={t('parcelChanges.replaceMessage')}
        confirmLabel={t('common.continue')}
        onConfirm={replacement.mutate}
      />
    </Card>
  );
}
