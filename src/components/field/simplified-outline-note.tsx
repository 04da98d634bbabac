import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Parcel } from '@/domain/parcel/parcel';
import { isOutlineSimplified } from '@/domain/parcel/simplified-outline';
import { Text } from '@/ui/text';

export function SimplifiedOutlineNote({ parcel }: { parcel: Parcel | null }): ReactElement | null {
  const { t } = useTranslation();
  return parcel && isOutlineSimplified(parcel) ? (
    <Text variant="metadata" color="warning" isCentered>
      {t('common.simplifiedOutline')}
    </Text>
  ) : null;
}
