import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import { showPointOnMap } from '@/application/map/map-link';
import { useMapOrigin } from '@/application/map/use-map-origin';
import {
  convertCoordinateFields,
  COORDINATE_FIELD_NAMES,
  createCoordinateFormSchema,
  getFieldExample,
  type CoordinateFields,
} from '@/domain/search/coordinate-form';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form-text-field';
import { Screen } from '@/ui/screen';
import { SIGNED_NUMBER_KEYBOARD } from '@/ui/text-field';
import { GuideButton } from '../guide/guide-button';
import { ConversionAccuracyNotice } from '../shape/conversion-accuracy-notice';
import { CoordinateSystemControl } from '../shape/coordinate-system-control';
import { getPresetGrid, GridPicker } from './grid-picker';

const DEGREE_LABEL_KEYS = ['common.latitude', 'common.longitude'] as const;
/** Most grid values are out of range until their last digit, so an error waits for a pause. */
const ERROR_DELAY_MS = 700;

export function CoordinateJumpScreen(): ReactElement {
  const { t } = useTranslation();
  const { readGridFile } = useServices();
  const { center, countryCode } = useMapOrigin();
  const [system, setSystem] = useState(usePreferences().coordDisplay);
  const [nationalGrid, setNationalGrid] = useState(() => getPresetGrid(countryCode, center));
  const grid = system === 'national' ? nationalGrid : null;

  const schema = createCoordinateFormSchema(grid, (reason) => t(`coordinateErrors.${reason}`));
  const { control, handleSubmit, getValues, setFocus, trigger } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { first: '', second: '' },
    mode: 'all',
    delayError: ERROR_DELAY_MS,
  });
  const isValid = schema.safeParse(useWatch({ control })).success;

  useEffect(() => {
    void trigger(COORDINATE_FIELD_NAMES.filter((name) => getValues(name) !== ''));
  }, [grid, getValues, trigger]);

  const jump = useMutation({
    mutationFn: (values: CoordinateFields<number>) =>
      convertCoordinateFields(values, grid, readGridFile),
    onSuccess: (point) => showPointOnMap(point, 'pin'),
  });
  const submitForm = handleSubmit((values) => jump.mutate(values));

  const labels = grid
    ? grid.axes.map(({ name, direction }) => t(`gridAxes.${direction}`, { name }))
    : DEGREE_LABEL_KEYS.map((key) => t(key));

  return (
    <Screen
      title={t('coordinateJump.title')}
      headerActions={<GuideButton article="coordinates" />}
      footer={
        <Button
          label={t('coordinateJump.go')}
          isDisabled={!isValid}
          isBusy={jump.isPending}
          onPress={submitForm}
        />
      }
    >
      <CoordinateSystemControl value={system} onChange={setSystem} />
      {grid && <GridPicker grid={grid} mapCenter={center} onChange={setNationalGrid} />}
      {COORDINATE_FIELD_NAMES.map((name, fieldIndex) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={labels[fieldIndex]}
          placeholder={t('search.example', { example: getFieldExample(fieldIndex, grid, center) })}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          autoCorrect={false}
          returnKeyType={name === 'first' ? 'next' : 'go'}
          submitBehavior="submit"
          onSubmitEditing={() => (name === 'first' ? setFocus('second') : submitForm())}
        />
      ))}
      <ConversionAccuracyNotice grid={grid} />
    </Screen>
  );
}
