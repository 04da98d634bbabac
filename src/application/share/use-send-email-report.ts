import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { sendEmailReportEndpoint } from '@/domain/api/sharing-endpoints';
import type { Language } from '@/domain/language';
import { useServices } from '../core/use-services';

interface EmailReportChoices {
  recipient: string;
  language: Language;
}

/** The function fetches imagery and then waits for the SMTP server. */
const SEND_TIMEOUT_MS = 55_000;

/** Syncs the project and sends its report. Repeating the same choices sends nothing twice. */
export function useSendEmailReport(
  projectId: string,
): UseMutationResult<void, Error, EmailReportChoices> {
  const { api, sync, preferences, createUuid } = useServices();
  const requestIds = useRef(new Map<string, string>());

  return useMutation({
    mutationFn: async ({ recipient, language }) => {
      const choicesKey = `${language}:${recipient}`;
      const requestId = requestIds.current.get(choicesKey) ?? createUuid();
      requestIds.current.set(choicesKey, requestId);

      await sync.syncProject(projectId);
      const settings = { ...preferences.getState(), language };
      await api.callEndpoint(
        sendEmailReportEndpoint,
        { requestId, projectId, recipient, settings },
        { timeoutMs: SEND_TIMEOUT_MS },
      );
    },
    // The screen shows the error beside its button.
    onError: () => undefined,
  });
}
