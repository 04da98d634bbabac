import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConfirmedSplit } from '@/application/split/use-save-split';
import { useSplitFormatters } from '@/application/split/use-split-formatters';
import { getShapeName, type Shape } from '@/domain/shape/shape';
import type { Drawing } from '@/domain/project/entities';
import { listNewCorners, type NewCorner } from '@/domain/split/new-corners';
import { Button } from '@/ui/button';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { NumberBadge } from '@/ui/number-badge';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { SplitPlan } from './split-plan';

interface SplitResultProps extends ConfirmedSplit {
  shape: Shape;
  /** The saved drawing of each part. */
  drawings: Drawing[];
}

export function SplitResult({ shape, parts, unit, drawings }: SplitResultProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useSplitFormatters(unit);
  const newCorners = listNewCorners(parts);

  function openNavigator({ partIndex, cornerNumber }: NewCorner): void {
    const params = { itemId: drawings[partIndex].id, corner: cornerNumber };
    router.push({ pathname: '/navigator', params });
  }

  return (
    <Screen
      title={t('split.title')}
      subtitle={getShapeName(shape)}
      footer={<Button label={t('common.done')} onPress={closeScreen} />}
    >
      <Notice tone="success" message={t('split.saved')} />
      <SplitPlan shape={shape} parts={parts} />
      {newCorners.length > 0 && (
        <ListGroup title={t('split.newCorners')}>
          {newCorners.map((corner) => (
            <ListRow
              key={corner.name}
              leading={<NumberBadge value={corner.name} />}
              title={t('split.stakeOut', { name: corner.name })}
              onPress={() => openNavigator(corner)}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup title={t('common.drawings')}>
        {drawings.map(({ id, name, areaM2 }) => (
          <ListRow
            key={id}
            title={name}
            description={areaM2 === null ? undefined : formatArea(areaM2)}
            onPress={() => router.push({ pathname: '/drawing', params: { itemId: id } })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
