import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import {
  createSplitTargetSchema,
  formatDefaultAmount,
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
  /** Keeps a typed amount, and converts the default one. */
  selectUnit(unit: SplitUnit): void;
}

interface TargetFieldsProps {
  form: TargetForm;
  totalAreaM2: number;
}

const DEFAULT_TARGET: SplitTarget = { amount: '50', unit: 'percent' };
const UNIT_OPTIONS = SPLIT_UNITS.map((value) => ({ value, label: getSplitUnitSymbol(value) }));

export function useTargetForm(totalAreaM2: number): TargetForm {
  const formatters = useFormatters();
  const { control, setValue, subscribe } = useForm({
    mode: 'onChange',
    defaultValues: DEFAULT_TARGET,
    resolver: zodResolver(createSplitTargetSchema(totalAreaM2)),
  });
  const [amount, unit] = useWatch({ control, name: ['amount', 'unit'] });
  // The form's dirty flag would miss a typed amount that equals the default.
  const [isAmountTyped, setIsAmountTyped] = useState(false);
  useEffect(
    () =>
      subscribe({
        name: 'amount',
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') {
            setIsAmountTyped(true);
          }
        },
      }),
    [subscribe],
  );

  function selectUnit(nextUnit: SplitUnit): void {
    const nextAmount = isAmountTyped
      ? amount
      : formatDefaultAmount(nextUnit, totalAreaM2, formatters);
    setValue('unit', nextUnit);
    setValue('amount', nextAmount, { shouldValidate: true });
  }

  return {
    control,
    unit,
    targetAreaM2: parseSplitTarget({ amount, unit }, totalAreaM2),
    selectUnit,
  };
}

export function TargetFields({
  form: { control, unit, selectUnit },
  totalAreaM2,
}: TargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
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
      <SegmentedControl
        label={t('split.unit')}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={selectUnit}
      />
    </Column>
  );
}
