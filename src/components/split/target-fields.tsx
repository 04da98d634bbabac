import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import {
  createSplitTargetSchema,
  getSplitTargetRange,
  getSplitUnitSymbol,
  parseSplitTarget,
  SPLIT_UNITS,
  type SplitTarget,
  type SplitUnit,
} from '@/domain/split/split-target';
import { FormTextField } from '@/ui/form-text-field';
import { Column } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';

interface TargetForm {
  control: Control<SplitTarget>;
  unit: SplitUnit;
  /** Null while the amount is invalid. */
  targetAreaM2: number | null;
}

interface TargetFieldsProps {
  control: Control<SplitTarget>;
  totalAreaM2: number;
}

const DEFAULT_TARGET: SplitTarget = { amount: '50', unit: 'percent' };
const UNIT_OPTIONS = SPLIT_UNITS.map((value) => ({ value, label: getSplitUnitSymbol(value) }));

export function useTargetForm(totalAreaM2: number): TargetForm {
  const { control } = useForm({
    mode: 'onChange',
    defaultValues: DEFAULT_TARGET,
    resolver: zodResolver(createSplitTargetSchema(totalAreaM2)),
  });
  const [amount, unit] = useWatch({ control, name: ['amount', 'unit'] });
  return { control, unit, targetAreaM2: parseSplitTarget({ amount, unit }, totalAreaM2) };
}

export function TargetFields({ control, totalAreaM2 }: TargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const unit = useWatch({ control, name: 'unit' });
  const symbol = getSplitUnitSymbol(unit);
  const { min, max, decimalCount } = getSplitTargetRange(unit, totalAreaM2);
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="amount"
        label={t('split.amount')}
        keyboardType="decimal-pad"
        returnKeyType="done"
        selectTextOnFocus
        invalidMessage={t('split.range', {
          min: formatNumber(min, decimalCount),
          max: formatNumber(max, decimalCount),
          unit: symbol,
        })}
      />
      <Controller
        control={control}
        name="unit"
        rules={{ deps: 'amount' }}
        render={({ field }) => (
          <SegmentedControl
            label={t('split.unit')}
            options={UNIT_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Column>
  );
}
