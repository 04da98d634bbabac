import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import { BottomSheet } from '@/ui/bottom-sheet';
import type { Sheet } from '@/ui/use-sheet';
import { ProjectNameForm } from './project-name-form';

interface NewProjectSheetProps {
  sheet: Sheet;
  /** Called after the sheet has closed. */
  onCreated?: (projectId: string) => void;
}

export function NewProjectSheet({ sheet, onCreated }: NewProjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const { projects } = useServices();

  async function createProject(name: string): Promise<void> {
    const { id } = await projects.createProject(name);
    await sheet.close();
    onCreated?.(id);
  }

  return (
    <BottomSheet sheet={sheet} title={t('projects.new')} hasInput>
      <ProjectNameForm submitLabel={t('projects.create')} onSubmit={createProject} />
    </BottomSheet>
  );
}
