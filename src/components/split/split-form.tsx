import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { useSplit } from '@/application/split/use-split';
import type { Shape } from '@/domain/shape/shape';
import { findLongestSide } from '@/domain/split/list-main-sides';
import type { SplitPart } from '@/domain/split/split-boundary';
import { Button } from '@/ui/button';
import { ErrorState } from '@/ui/error-state';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { SidePicker } from './side-picker';
import { SplitPlan } from './split-plan';
import { SplitSummary } from './split-summary';
import { TargetFields, useTargetForm } from './target-fields';

interface SplitFormProps {
  shape: Shape;
  totalAreaM2: number;
  isSaving: boolean;
  onSave: (parts: SplitPart[]) => void;
}

export function SplitForm({ shape, totalAreaM2, isSaving, onSave }: SplitFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { boundary } = shape;
  const [sideNumber, setSideNumber] = useState<number>();
  const side =
    boundary.sides.find(({ number }) => number === sideNumber) ?? findLongestSide(boundary.sides);
  const { control, unit, targetAreaM2 } = useTargetForm(totalAreaM2);
  const { data: split, error, refetch, isPlaceholderData } = useSplit(shape, side, targetAreaM2);

  return (
    <Screen
      title={t('split.title')}
      subtitle={`${shape.title} · ${formatArea(totalAreaM2)}`}
      headerActions={<GuideButton article="survey-tools" />}
      footer={
        <Button
          label={t('split.save')}
          isDisabled={!split || isPlaceholderData}
          isBusy={isSaving}
          onPress={() => split && onSave(split.parts)}
        />
      }
    >
      <TargetFields control={control} totalAreaM2={totalAreaM2} />
      <SidePicker
        boundary={boundary}
        side={side}
        onChange={({ number }) => setSideNumber(number)}
      />
      <SplitPlan shape={shape} side={side} parts={split?.parts ?? []} />
      {split && <SplitSummary split={split} unit={unit} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
    </Screen>
  );
}
