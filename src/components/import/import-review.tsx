import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import type { ImportResult } from '@/application/import/create-import-preview';
import type { ImportFile } from '@/application/import/pick-import-file';
import { useImportPreview } from '@/application/import/use-import-preview';
import type { Project } from '@/domain/project/entities';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { GuideButton } from '../guide/guide-button';
import { PlanView } from '../plan/plan-view';
import { GridConfirmation } from './grid-confirmation';
import { ImportOptions } from './import-options';
import { ImportSummary } from './import-summary';
import { ReadingQuestion } from './reading-question';

interface ImportReviewProps {
  project: Project;
  file: ImportFile;
  onPickFile: () => void;
  onCancel: () => void;
}

function ImportPlan({ plan: { parcels, drawings } }: Pick<ImportResult, 'plan'>): ReactElement {
  const hasCornerLabels = drawings.length === 1;
  return (
    <PlanView
      parcels={parcels}
      drawings={drawings.map((drawing) => ({ ...drawing, hasCornerLabels }))}
    />
  );
}

export function ImportReview({
  project,
  file,
  onPickFile,
  onCancel,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const { drawings } = useServices();
  const review = useImportPreview(project.id, file);
  const { choices, preview, error, progressFraction } = review;
  const result = preview?.result;
  const [isGridConfirmed, setIsGridConfirmed] = useState(false);
  const saving = useMutation({
    mutationFn: ({ drafts }: ImportResult) => drawings.addDrawings(project.id, drafts),
    onSuccess: ({ length: count }) => showToast('success', t('import.saved', { count })),
  });
  const header = {
    title: t('import.title'),
    subtitle: project.name,
    headerActions: <GuideButton article="survey-tools" />,
  };

  if (progressFraction !== null) {
    return (
      <Screen
        {...header}
        footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
      >
        <Column gap="sm">
          <Text variant="secondaryStrong">{t('import.reading')}</Text>
          <ProgressBar label={t('import.reading')} fraction={progressFraction} />
          <Text variant="secondary" color="textSecondary">
            {file.fileName}
          </Text>
        </Column>
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        error ? (
          <Button label={t('import.chooseAnotherFile')} onPress={onPickFile} />
        ) : (
          <Button
            label={t('import.save')}
            isDisabled={!result || (result.needsGridConfirmation && !isGridConfirmed)}
            isBusy={saving.isPending || saving.isSuccess || review.isUpdating}
            onPress={() => result && saving.mutate(result, { onSuccess: closeScreen })}
          />
        )
      }
    >
      {error && (
        <Notice tone="danger" title={t('import.refused')} message={translateError(t, error)} />
      )}
      {choices.layerNames?.length === 0 && <Notice message={t('import.chooseLayers')} />}
      {preview && preview.readings.length > 1 && (
        <ReadingQuestion
          readings={preview.readings}
          selectedIndex={result?.readingIndex ?? null}
          onSelect={(readingIndex) => review.updateChoices({ readingIndex })}
        />
      )}
      {result?.needsGridConfirmation && (
        <GridConfirmation isConfirmed={isGridConfirmed} onChange={setIsGridConfirmed} />
      )}
      {result?.positionWarning && (
        <Notice tone="warning" message={t(`import.positionWarnings.${result.positionWarning}`)} />
      )}
      {result && <ImportPlan plan={result.plan} />}
      <ImportOptions fileName={file.fileName} review={review} onPickFile={onPickFile} />
      {result && (
        <ImportSummary
          reading={preview.readings[result.readingIndex]}
          grid={preview.grid}
          drafts={result.drafts}
        />
      )}
    </Screen>
  );
}
