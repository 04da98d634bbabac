import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import type { ImportFile } from '@/application/import/pick-import-file';
import { useImportPreview, type ImportChoices } from '@/application/import/use-import-preview';
import { useMapOrigin } from '@/application/map/use-map-origin';
import type { CountryCode } from '@/domain/country/country-code';
import { hasErrorCode } from '@/domain/errors/app-error';
import { listSelectableGrids } from '@/domain/import/create-import-drafts';
import type { Project } from '@/domain/project/entities';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { showToast } from '@/ui/toast';
import { GuideButton } from '../guide/guide-button';
import { PlanView } from '../plan/plan-view';
import { CountryRow } from '../search/country-row';
import { ImportSummary } from './import-summary';
import { PointListTypeRow, ZoneRow } from './import-option-rows';
import { ReadingQuestion } from './reading-question';

interface ImportReviewProps {
  project: Project;
  file: ImportFile;
  onPickFile: () => void;
}

function createDefaultChoices(countryCode: CountryCode): ImportChoices {
  return { countryCode, grid: null, readingIndex: null, pointListType: 'points' };
}

export function ImportReview({ project, file, onPickFile }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const { drawings } = useServices();
  const [choices, setChoices] = useState(createDefaultChoices(useMapOrigin().countryCode));
  const { data: preview, error, isPending, isPlaceholderData } = useImportPreview(file, choices);
  const drafts = preview?.drafts ?? [];
  const shapes = preview?.reading?.shapes ?? [];
  const zones = listSelectableGrids(shapes);
  const saving = useMutation({
    mutationFn: () => drawings.addDrawings(project.id, drafts),
    onSuccess: ({ length: count }) => showToast('success', t('import.saved', { count })),
  });
  const dependsOnCountry =
    preview?.grid?.countryCode === choices.countryCode ||
    hasErrorCode(error, 'import-row-outside-grid');

  return (
    <Screen
      title={t('import.title')}
      subtitle={project.name}
      headerActions={<GuideButton article="survey-tools" />}
      footer={
        error ? (
          <Button label={t('import.chooseAnotherFile')} onPress={onPickFile} />
        ) : (
          <Button
            label={t('import.save')}
            isDisabled={drafts.length === 0}
            isBusy={saving.isPending || saving.isSuccess || isPlaceholderData}
            onPress={() => saving.mutate(undefined, { onSuccess: closeScreen })}
          />
        )
      }
    >
      {isPending && <LoadingState />}
      {error && (
        <Notice tone="danger" title={t('import.refused')} message={translateError(t, error)} />
      )}
      {preview && preview.readings.length > 1 && (
        <ReadingQuestion
          readings={preview.readings}
          selectedIndex={choices.readingIndex}
          onSelect={(readingIndex) => setChoices({ ...choices, readingIndex })}
        />
      )}
      {drafts.length > 0 && (
        <PlanView
          parcels={preview?.nearbyParcels}
          drawings={drafts.map((draft) => ({ ...draft, hasCornerLabels: drafts.length === 1 }))}
        />
      )}
      {!isPending && (
        <ListGroup>
          <ListRow
            glyph={FileText}
            title={t('import.file')}
            description={file.fileName}
            onPress={onPickFile}
          />
          {dependsOnCountry && (
            <CountryRow
              value={choices.countryCode}
              onChange={(countryCode) => setChoices(createDefaultChoices(countryCode))}
            />
          )}
          {preview?.grid && zones.length > 0 && (
            <ZoneRow
              grids={zones}
              value={preview.grid}
              onChange={(grid) => setChoices({ ...choices, grid })}
            />
          )}
          {shapes.some(
            ({ geometryType, points }) => geometryType === 'points' && points.length > 1,
          ) && (
            <PointListTypeRow
              value={choices.pointListType}
              onChange={(pointListType) => setChoices({ ...choices, pointListType })}
            />
          )}
        </ListGroup>
      )}
      {preview?.reading && (
        <ImportSummary reading={preview.reading} grid={preview.grid} drafts={drafts} />
      )}
    </Screen>
  );
}
