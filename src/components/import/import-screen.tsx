import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '@/application/core/use-services';
import { pickImportFile, type ImportFile } from '@/application/import/pick-import-file';
import { useProjectQuery } from '@/application/project/use-project-query';
import { BYTES_PER_MB, LIMITS } from '@/domain/limits';
import type { Project } from '@/domain/project/entities';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { QueryRoute } from '../shell/query-route';
import { ImportReview } from './import-review';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { projects } = useServices();
  const { data: projectId } = z.uuid().safeParse(useLocalSearchParams().projectId);
  const query = useProjectQuery(['import-project', projectId], async () =>
    projectId ? projects.getProject(projectId) : null,
  );
  return (
    <QueryRoute
      title={t('import.title')}
      query={query}
      renderScreen={(project) => <ProjectImport project={project} />}
    />
  );
}

function ProjectImport({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [file, setFile] = useState<ImportFile | null>(null);
  const { mutate: pickFile, isPending } = useMutation({
    mutationFn: () => pickImportFile(services),
    onSuccess: (pickedFile) => setFile((previousFile) => pickedFile ?? previousFile),
  });

  if (file) {
    return (
      <ImportReview
        key={file.id}
        project={project}
        file={file}
        onPickFile={() => pickFile()}
        onCancel={() => setFile(null)}
      />
    );
  }
  return (
    <Screen
      title={t('import.title')}
      subtitle={project.name}
      headerActions={<GuideButton article="survey-tools" />}
      footer={
        <Button label={t('import.chooseFile')} isBusy={isPending} onPress={() => pickFile()} />
      }
    >
      <EmptyState
        glyph={FileInput}
        title={t('import.introTitle')}
        message={t('import.intro', { limit: LIMITS.importFileBytes / BYTES_PER_MB })}
      />
    </Screen>
  );
}
