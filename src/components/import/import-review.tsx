import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import type { ImportFile } from '@/application/import/pick-import-file';
import {
  createDefaultChoices,
  selectReadingIndex,
  useImportPreview,
} from '@/application/import/use-import-preview';
import { useMapOrigin } from '@/application/map/use-map-origin';
import type { Project } from '@/domain/project/entities';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { showToast } from '@/ui/toast';
import { GuideButton } from '../guide/guide-button';
import { PlanView } from '../plan/plan-view';
import { ImportOptions } from './import-options';
import { ImportSummary } from './import-summary';
import { ReadingQuestion } from './reading-question';

interface ImportReviewProps {
  project: Project;
  file: ImportFile;
  onPickFile: () => void;
}

export function ImportReview({ project, file, onPickFile }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const { drawings } = useServices();
  const [choices, setChoices] = useState(createDefaultChoices(useMapOrigin().countryCode));
  const {
    data: preview,
    error,
    isPending,
    isPlaceholderData,
  } = useImportPreview(project.id, file, choices);
  const drafts = preview?.drafts ?? [];
  const saving = useMutation({
    mutationFn: () => drawings.addDrawings(project.id, drafts),
    onSuccess: ({ length: count }) => showToast('success', t('import.saved', { count })),
  });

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
          selectedIndex={selectReadingIndex(preview.readings, choices)}
          onSelect={(readingIndex) => setChoices({ ...choices, readingIndex })}
        />
      )}
      {preview?.positionWarning && (
        <Notice tone="warning" message={t(`import.positionWarnings.${preview.positionWarning}`)} />
      )}
      {drafts.length > 0 && (
        <PlanView
          parcels={preview?.nearbyParcels}
          drawings={drafts.map((draft) => ({ ...draft, hasCornerLabels: drafts.length === 1 }))}
        />
      )}
      {!isPending && (
        <ImportOptions
          fileName={file.fileName}
          preview={preview}
          error={error}
          choices={choices}
          onChange={setChoices}
          onPickFile={onPickFile}
        />
      )}
      {preview?.reading && (
        <ImportSummary reading={preview.reading} grid={preview.grid} drafts={drafts} />
      )}
    </Screen>
  );
}
