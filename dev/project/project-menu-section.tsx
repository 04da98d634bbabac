import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '@/application/core/use-services';
import { ListGroup } from '@/ui/list-group';
import { ChoiceRow, ListRow } from '@/ui/list-row';
import type { Sheet } from '@/ui/use-sheet';
import { devMediaStore } from './create-dev-project-adapters';
import { createSampleProject } from './create-sample-project';
import { createSampleSale } from './create-sample-sale';
import type { MediaStoreMode } from './memory-media-store';

const MEDIA_STORE_MODES: { mode: MediaStoreMode; title: string }[] = [
  { mode: 'accept', title: 'Media store accepts files' },
  { mode: 'fail', title: 'Media store is down' },
  { mode: 'refuse', title: 'Media store refuses uploads' },
];

export function ProjectMenuSection({ sheet }: { sheet: Sheet }): ReactElement {
  const services = useServices();
  const { mutate: openSample } = useMutation({
    mutationFn: async (createSample: typeof createSampleProject) => {
      const projectId = await createSample(services);
      await sheet.close();
      router.push({ pathname: '/project/[projectId]', params: { projectId } });
    },
  });

  function selectMode(mode: MediaStoreMode): Promise<void> {
    devMediaStore.setMode(mode);
    return sheet.close();
  }

  return (
    <ListGroup title="Projects">
      <ListRow
        title="Open sample project"
        description="Sign in first"
        onPress={() => openSample(createSampleProject)}
      />
      <ListRow
        title="Open sample sale in lots"
        description="Sign in as a paid user first"
        onPress={() => openSample(createSampleSale)}
      />
      {MEDIA_STORE_MODES.map(({ mode, title }) => (
        <ChoiceRow
          key={mode}
          role="radio"
          title={title}
          isChecked={devMediaStore.getMode() === mode}
          onPress={() => selectMode(mode)}
        />
      ))}
    </ListGroup>
  );
}
