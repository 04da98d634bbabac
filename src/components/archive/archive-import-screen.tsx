import { Redirect } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchiveImport } from '@/application/archive/use-archive-import';
import { translateError } from '@/i18n/translate-error';
import { Button, LinkButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TaskFooter } from '../export/task-footer';
import { GuideButton } from '../guide/guide-button';
import { ArchiveContents } from './archive-contents';

export function ArchiveImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { archive, importedProject, pickError, isPicking, pickArchive, importTask } =
    useArchiveImport();
  const header = {
    title: t('archive.importTitle'),
    headerActions: <GuideButton article="survey-tools" />,
  };

  if (importedProject) {
    const params = { projectId: importedProject.id };
    return <Redirect href={{ pathname: '/project/[projectId]', params }} />;
  }
  if (!archive) {
    return (
      <Screen
        {...header}
        footer={<Button label={t('import.chooseFile')} isBusy={isPicking} onPress={pickArchive} />}
      >
        <EmptyState
          glyph={ArchiveRestore}
          tone={pickError ? 'danger' : 'info'}
          title={pickError ? t('import.refused') : t('archive.importIntroTitle')}
          message={pickError ? translateError(t, pickError) : t('archive.importIntro')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      subtitle={archive.file.fileName}
      footer={
        <TaskFooter task={importTask} progressLabel={t('common.loading')}>
          <Button label={t('archive.import')} onPress={() => importTask.start(archive.file)} />
        </TaskFooter>
      }
    >
      <Text color="textSecondary">{t('archive.importNote')}</Text>
      <ArchiveContents
        content={archive.content}
        fileSizesBytes={Array.from(archive.fileEntries.values(), (entry) => entry.expandedBytes)}
      />
      <LinkButton
        label={t('import.chooseAnotherFile')}
        isDisabled={importTask.isRunning || isPicking}
        onPress={pickArchive}
      />
    </Screen>
  );
}
