import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShapeSaveTarget } from '@/application/shape/use-shape-save-target';
import { useSaveSplit } from '@/application/split/use-save-split';
import { getShapeName, type Shape } from '@/domain/shape/shape';
import { canSplitArea } from '@/domain/split/split-target';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { ShapeRoute } from '../shell/shape-route';
import { SplitForm } from './split-form';
import { SplitResult } from './split-result';

export function SplitScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShapeRoute title={t('split.title')} renderScreen={(shape) => <ShapeSplit shape={shape} />} />
  );
}

function ShapeSplit({ shape }: { shape: Shape }): ReactElement {
  const { t } = useTranslation();
  const target = useShapeSaveTarget(shape);
  const {
    data: drawings,
    variables: split,
    mutate: saveSplit,
    isPending,
  } = useSaveSplit(shape, target);
  if (drawings) {
    return <SplitResult shape={shape} {...split} drawings={drawings} />;
  }
  if (shape.areaM2 === null || !canSplitArea(shape.areaM2)) {
    return (
      <Screen title={t('split.title')} subtitle={getShapeName(shape)}>
        <EmptyState glyph={Scissors} title={t('split.noAreaTitle')} message={t('split.noArea')} />
      </Screen>
    );
  }
  return (
    <SplitForm
      shape={shape}
      totalAreaM2={shape.areaM2}
      isSaving={isPending}
      target={target}
      onSave={saveSplit}
    />
  );
}
