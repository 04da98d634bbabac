import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '@/application/core/use-debounced-value';
import { usePreferences } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import { showPointOnMap } from '@/application/map/map-link';
import { useMapOrigin } from '@/application/map/use-map-origin';
import {
  COORDINATE_FIELD_NAMES,
  createCoordinateFormSchema,
  getFieldExample,
  parsePastedCoordinate,
} from '@/domain/search/coordinate-form';
import { getPresetGrid } from '@/domain/search/find-coordinate-matches';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form-text-field';
import { Screen } from '@/ui/screen';
import { SIGNED_NUMBER_KEYBOARD } from '@/ui/text-field';
import { GuideButton } from '../guide/guide-button';
import { ConversionAccuracyNotice } from '../shape/conversion-accuracy-notice';
import { CoordinateSystemControl } from '../shape/coordinate-system-control';
import { GridPicker } from './grid-picker';

const DEGREE_LABEL_KEYS = ['common.latitude', 'common.longitude'] as const;
/** Most grid values are out of range until their last digit, so an error waits for a pause. */
const ERROR_DELAY_MS = 700;

export function CoordinateJumpScreen(): ReactElement {
  const { t } = useTranslation();
  const { readGridFile } = useServices();
  const { center, countryCode } = useMapOrigin();
  const [system, setSystem] = useState(usePreferences().coordDisplay);
  const [grid, setGrid] = useState(() => getPresetGrid(countryCode, center));
  const isGrid = system === 'national';

  const schema = createCoordinateFormSchema({ system, grid }, readGridFile, (reason) =>
    t(`coordinateErrors.${reason}`),
  );
  const { control, handleSubmit, getValues, setFocus, trigger } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { first: '', second: '' },
    mode: 'all',
    delayError: ERROR_DELAY_MS,
  });
  const { isValid } = useFormState({ control });
  const firstText = useWatch({ control, name: 'first' });
  const fieldNames = COORDINATE_FIELD_NAMES.slice(
    0,
    parsePastedCoordinate(firstText, grid) ? 1 : 2,
  );

  // The second field shows the errors of the pair, so it also depends on the first.
  const debouncedFirstText = useDebouncedValue(firstText, ERROR_DELAY_MS);
  useEffect(() => {
    void trigger(COORDINATE_FIELD_NAMES.filter((name) => getValues(name) !== ''));
  }, [system, grid, debouncedFirstText, getValues, trigger]);

  const submitForm = handleSubmit((point) => showPointOnMap(point, 'pin'));

  const labels = isGrid
    ? grid.axes.map(({ name, direction }) => t(`gridAxes.${direction}`, { name }))
    : DEGREE_LABEL_KEYS.map((key) => t(key));

  return (
    <Screen
      title={t('coordinateJump.title')}
      headerActions={<GuideButton article="coordinates" />}
      footer={<Button label={t('coordinateJump.go')} isDisabled={!isValid} onPress={submitForm} />}
    >
      <CoordinateSystemControl value={system} onChange={setSystem} />
      {isGrid && <GridPicker grid={grid} mapCenter={center} onChange={setGrid} />}
      {fieldNames.map((name, fieldIndex) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={fieldNames.length === 1 ? t('search.coordinate') : labels[fieldIndex]}
          placeholder={t('search.example', {
            example: getFieldExample(fieldIndex, { system, grid }, center),
          })}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          autoCorrect={false}
          returnKeyType={name === fieldNames.at(-1) ? 'go' : 'next'}
          submitBehavior="submit"
          onSubmitEditing={() => (name === fieldNames.at(-1) ? submitForm() : setFocus('second'))}
        />
      ))}
      {isGrid && <ConversionAccuracyNotice grid={grid} />}
    </Screen>
  );
}
