import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useArchiveExport, useArchiveSubject } from '@/application/archive/use-archive-export';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TaskFooter } from '../export/task-footer';
import { GuideButton } from '../guide/guide-button';
import { QueryRoute } from '../shell/query-route';
import { ArchiveContents } from './archive-contents';

export function ArchiveExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: projectId } = z.uuid().safeParse(useLocalSearchParams().projectId);
  const query = useArchiveSubject(projectId);
  const exportTask = useArchiveExport();
  return (
    <QueryRoute
      title={t('archive.exportTitle')}
      query={query}
      renderScreen={({ content, storedFiles }) => (
        <Screen
          title={t('archive.exportTitle')}
          headerActions={<GuideButton article="survey-tools" />}
          footer={
            <TaskFooter task={exportTask} progressLabel={t('export.progress')}>
              <Button label={t('archive.export')} onPress={() => exportTask.start(content)} />
            </TaskFooter>
          }
        >
          <Text color="textSecondary">{t('archive.exportIntro')}</Text>
          <ArchiveContents
            content={content}
            fileSizesBytes={storedFiles.map(({ sizeBytes }) => sizeBytes)}
          />
        </Screen>
      )}
    />
  );
}
