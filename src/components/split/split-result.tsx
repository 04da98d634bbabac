import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { Drawing } from '@/domain/project/entities';
import { listNewCorners } from '@/domain/split/new-corners';
import { Button } from '@/ui/button';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { NumberBadge } from '@/ui/number-badge';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { PlanView } from '../plan/plan-view';

export function SplitResult({ title, parts }: { title: string; parts: Drawing[] }): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  return (
    <Screen
      title={t('split.title')}
      subtitle={title}
      footer={<Button label={t('common.done')} onPress={closeScreen} />}
    >
      <Notice tone="success" message={t('split.saved')} />
      <PlanView hasCornerLabels drawings={parts} />
      <ListGroup title={t('split.newCorners')}>
        {listNewCorners(parts).map(({ name, itemId, cornerNumber }) => (
          <ListRow
            key={name}
            leading={<NumberBadge value={name} />}
            title={t('split.stakeOut', { name })}
            onPress={() =>
              router.push({ pathname: '/navigator', params: { itemId, corner: cornerNumber } })
            }
          />
        ))}
      </ListGroup>
      <ListGroup title={t('common.drawings')}>
        {parts.map(({ id, name, areaM2 }) => (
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
