import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSplitFormatters } from '@/application/split/use-split-formatters';
import type { Split } from '@/domain/split/split-boundary';
import { Notice } from '@/ui/notice';

/** A smaller part is invisible on the plan, and its area can round to zero. */
const MIN_VISIBLE_AREA_M2 = 1;
const AREA_DECIMAL_COUNT = 2;

export function SmallPartNotice({ parts }: Pick<Split, 'parts'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatArea } = useSplitFormatters('m2');
  const minAreaM2 = Math.min(...parts.map(({ areaM2 }) => areaM2));
  if (parts.length <= 2 || minAreaM2 >= MIN_VISIBLE_AREA_M2) {
    return null;
  }
  const area = formatArea(minAreaM2, AREA_DECIMAL_COUNT);
  return <Notice tone="warning" message={t('split.smallestPart', { area })} />;
}
