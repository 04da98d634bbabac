import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { SaveTarget } from '@/application/project/use-save-target';
import type { ConfirmedSplit } from '@/application/split/use-save-split';
import { useSplit } from '@/application/split/use-split';
import { isOutlineSimplified } from '@/domain/parcel/simplified-outline';
import { getShapeName, type Shape } from '@/domain/shape/shape';
import { findLongestSide } from '@/domain/split/list-main-sides';
import { Button } from '@/ui/button';
import { ErrorState } from '@/ui/error-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { SaveTargetLabel } from '../shell/save-target-label';
import { SidePicker } from './side-picker';
import { SmallPartNotice } from './small-part-notice';
import { SplitPlan } from './split-plan';
import { SplitSummary } from './split-summary';
import { TargetFields, useTargetForm } from './target-fields';

interface SplitFormProps {
  shape: Shape;
  totalAreaM2: number;
  isSaving: boolean;
  target: SaveTarget;
  onSave: (split: ConfirmedSplit) => void;
}

export function SplitForm({
  shape,
  totalAreaM2,
  isSaving,
  target,
  onSave,
}: SplitFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { boundary } = shape;
  const [sideNumber, setSideNumber] = useState<number>();
  const side =
    boundary.sides.find(({ number }) => number === sideNumber) ?? findLongestSide(boundary.sides);
  const targetForm = useTargetForm(totalAreaM2);
  const { unit, targetAreaM2 } = targetForm;
  const { data: split, error, refetch, isPlaceholderData } = useSplit(shape, side, targetAreaM2);

  return (
    <Screen
      title={t('split.title')}
      subtitle={`${getShapeName(shape)} · ${formatArea(totalAreaM2)}`}
      headerActions={<GuideButton article="survey-tools" />}
      footer={
        <>
          {split && <SmallPartNotice parts={split.parts} />}
          <SaveTargetLabel target={target} />
          <Button
            label={t('split.save')}
            isDisabled={!split || isPlaceholderData}
            isBusy={isSaving}
            onPress={() => split && onSave({ parts: split.parts, unit })}
          />
        </>
      }
    >
      <TargetFields form={targetForm} totalAreaM2={totalAreaM2} />
      <SidePicker
        boundary={boundary}
        side={side}
        onChange={({ number }) => setSideNumber(number)}
      />
      <SplitPlan shape={shape} side={side} parts={split?.parts ?? []} />
      {split && <SplitSummary split={split} unit={unit} />}
      {shape.parcel && isOutlineSimplified(shape.parcel) && (
        <Notice tone="warning" message={t('common.simplifiedOutline')} />
      )}
      {error && <ErrorState error={error} onRetry={refetch} />}
    </Screen>
  );
}
