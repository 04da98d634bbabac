import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Parcel } from '@/domain/parcel/parcel';
import { isOutlineSimplified } from '@/domain/parcel/simplified-outline';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** The footer never scrolls away, so at large text sizes it must leave space for the list. */
const TEXT_PROPS = { variant: 'metadata', isCentered: true, maxFontSizeMultiplier: 1.3 } as const;

/** The caveats that apply to the figures of every tab. */
export function PanelFooter({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="none" padding="xs">
      {isOutlineSimplified(parcel) && (
        <Text {...TEXT_PROPS} color="warning">
          {t('common.simplifiedOutline')}
        </Text>
      )}
      <Text {...TEXT_PROPS} color="textHint">
        {t('common.disclaimer')}
      </Text>
    </Column>
  );
}
