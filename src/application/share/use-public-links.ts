import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import {
  createLinkDraftEndpoint,
  listLinksEndpoint,
  publishLinkEndpoint,
  revokeLinkEndpoint,
  uploadLinkPhotoEndpoint,
  type PublicLink,
} from '@/domain/api/sharing-endpoints';
import type { Language } from '@/domain/language';
import { createSelection } from '@/domain/report/content-selection';
import { useAccount } from '../account/use-account';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import type { Services } from '../services';
import type { ExportSubject } from '../export/export-subject';
import { createReportSettings } from './create-report-settings';

interface LinkRequest {
  /** What the preview shows. Whatever sync adds afterwards stays private. */
  content: ExportSubject;
  language: Language;
}

const PHOTO_EDGE_PX = 1400;
const UPLOAD_TIMEOUT_MS = 60_000;

async function createPublicLink(
  {
    api,
    sync,
    preferences,
    readReducedPhoto,
  }: Pick<Services, 'api' | 'sync' | 'preferences' | 'readReducedPhoto'>,
  projectId: string,
  { content, language }: LinkRequest,
  onProgress: (fraction: number) => void,
): Promise<PublicLink> {
  const { photos } = content;
  const requestCount = photos.length + 2;
  onProgress(0);
  await sync.syncProject(projectId);
  const photoIds = photos.map((photo) => photo.id);
  const { linkId } = await api.callEndpoint(createLinkDraftEndpoint, {
    projectId,
    settings: createReportSettings(preferences.getState(), language),
    selection: createSelection(content),
    photoIds,
  });
  for (const [photoIndex, { id: photoId, uri }] of photos.entries()) {
    onProgress((photoIndex + 1) / requestCount);
    const upload = { linkId, photoId, jpegBase64: await readReducedPhoto(uri, PHOTO_EDGE_PX) };
    await api.callEndpoint(uploadLinkPhotoEndpoint, upload, { timeoutMs: UPLOAD_TIMEOUT_MS });
  }
  onProgress(1 - 1 / requestCount);
  return api.callEndpoint(publishLinkEndpoint, { linkId });
}

function useLinksQueryKey(projectId: string): QueryKey {
  return ['public-links', useAccount()?.uid, projectId];
}

/** The active links of a project, newest first. The query waits while the device is offline. */
export function usePublicLinks(projectId: string): UseQueryResult<PublicLink[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: useLinksQueryKey(projectId),
    queryFn: async ({ signal }) =>
      (await api.callEndpoint(listLinksEndpoint, { projectId }, { signal })).links,
    enabled: useIsOnline(),
  });
}

/**
 * Applies the result to the list at once. After a failure it reloads the list, because a request
 * whose response was lost may still have taken effect.
 */
function useLinkMutation<Input, Result>(
  projectId: string,
  mutationFn: (input: Input) => Promise<Result>,
  updateLinks: (links: PublicLink[], result: Result) => PublicLink[],
): UseMutationResult<Result, Error, Input> {
  const { queryClient } = useServices();
  const queryKey = useLinksQueryKey(projectId);
  return useMutation({
    mutationFn,
    onSettled: (result) => {
      if (result === undefined) {
        void queryClient.invalidateQueries({ queryKey });
      } else {
        queryClient.setQueryData<PublicLink[]>(queryKey, (links = []) =>
          updateLinks(links, result),
        );
      }
    },
  });
}

export function useCreatePublicLink(
  projectId: string,
): UseMutationResult<PublicLink, Error, LinkRequest> & { progressFraction: number } {
  const services = useServices();
  const [progressFraction, setProgressFraction] = useState(0);
  const mutation = useLinkMutation(
    projectId,
    (request: LinkRequest) => createPublicLink(services, projectId, request, setProgressFraction),
    (links, createdLink) => [createdLink, ...links.filter((link) => link.id !== createdLink.id)],
  );
  return { ...mutation, progressFraction };
}

export function useRevokePublicLink(
  projectId: string,
  onRevoked: () => void,
): UseMutationResult<string, Error, string> {
  const { api } = useServices();
  return useLinkMutation(
    projectId,
    async (linkId: string) => {
      await api.callEndpoint(revokeLinkEndpoint, { linkId });
      onRevoked();
      return linkId;
    },
    (links, revokedId) => links.filter((link) => link.id !== revokedId),
  );
}
