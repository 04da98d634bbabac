import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import type { ParcelRequest } from '@/application/parcel/open-parcel';
import { useAddParcelToProject } from '@/application/project/use-add-parcel-to-project';
import { useProjectQuery } from '@/application/project/use-project-query';
import { listShapeItems, useShapeSaveTarget } from '@/application/shape/use-shape-save-target';
import type { ParcelShape } from '@/domain/shape/shape';
import { showToast } from '@/ui/toast';
import type { Sheet } from '@/ui/use-sheet';

/** Each action closes the panel first, because iOS presents nothing while a modal is open. */
export interface PanelActions {
  /** Undefined while loading, and for a parcel in no project or in several. */
  projectName: string | undefined;
  isInSeveralProjects: boolean;
  openScreen(href: Href): Promise<void>;
  requestParcel(request: ParcelRequest): Promise<void>;
  addToProject(): Promise<void>;
  /** Asks for one of the parcel's projects, and opens the parcel as its item. */
  chooseProject(): Promise<void>;
  /** An export includes the records of one project, so it asks for that if there are several. */
  exportParcel(): Promise<void>;
}

export function usePanelActions(
  sheet: Sheet,
  shape: ParcelShape,
  onRequestParcel: (request: ParcelRequest) => void,
): PanelActions {
  const { t } = useTranslation();
  const services = useServices();
  const addParcelToProject = useAddParcelToProject();
  const target = useShapeSaveTarget(shape);
  const { data: items = [] } = useProjectQuery(['shape-items', shape.reference], () =>
    listShapeItems(services, shape),
  );

  async function openScreen(href: Href): Promise<void> {
    await sheet.close();
    router.push(href);
  }

  return {
    projectName: target.projectName,
    isInSeveralProjects: new Set(items.map(({ projectId }) => projectId)).size > 1,
    openScreen,
    async requestParcel(request) {
      await sheet.close();
      onRequestParcel(request);
    },
    async addToProject() {
      await sheet.close();
      if (await addParcelToProject(shape.parcel)) {
        showToast('success', t('projects.parcelAdded'));
      }
    },
    async chooseProject() {
      await sheet.close();
      const item = await target.resolveItem();
      if (item) {
        onRequestParcel({ kind: 'item', itemId: item.id });
      }
    },
    async exportParcel() {
      if (!shape.item) {
        return openScreen({ pathname: '/export', params: shape.reference });
      }
      await sheet.close();
      const item = await target.resolveItem();
      if (item) {
        router.push({ pathname: '/export', params: { itemId: item.id } });
      }
    },
  };
}
