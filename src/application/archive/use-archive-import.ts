import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Archive } from '@/domain/archive/read-archive';
import type { Project } from '@/domain/project/entities';
import type { PickedFile } from '../core/core-services';
import { useProgressTask, type ProgressTask } from '../core/use-progress-task';
import { useServices } from '../core/use-services';
import { useRequireProjectSlot } from '../project/use-require-project-slot';
import { importArchive, inspectArchive } from './import-archive';

interface PickedArchive extends Archive {
  file: PickedFile;
}

interface ArchiveImport {
  /** Null until a valid archive has been picked. */
  archive: PickedArchive | null;
  importedProject: Project | null;
  /** Why the last picked file was refused, or null. */
  pickError: unknown;
  isPicking: boolean;
  pickArchive(): void;
  importTask: ProgressTask<PickedFile>;
}

/** Inspecting and importing share a staging directory, so they run in sequence. */
const SCOPE_ID = 'archive-import';

export function useArchiveImport(): ArchiveImport {
  const services = useServices();
  const requireProjectSlot = useRequireProjectSlot();
  const [archive, setArchive] = useState<PickedArchive | null>(null);
  const [importedProject, setImportedProject] = useState<Project | null>(null);

  const importTask = useProgressTask(SCOPE_ID, async (file: PickedFile, reportProgress) => {
    if (await requireProjectSlot()) {
      setImportedProject(await importArchive(services, file, reportProgress));
    }
  });

  const { mutate, error, isPending } = useMutation({
    scope: { id: SCOPE_ID },
    mutationFn: async () => {
      const file = await services.filePicker.pickFile();
      if (file) {
        importTask.cancel();
        setArchive(null);
        setArchive({ file, ...(await inspectArchive(services, file)) });
      }
    },
    meta: { showsOwnError: true },
  });

  return {
    archive,
    importedProject,
    pickError: error,
    isPicking: isPending,
    pickArchive: () => mutate(),
    importTask,
  };
}
