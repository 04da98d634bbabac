import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { sendEmailReportEndpoint } from '@/domain/api/sharing-endpoints';
import type { Language } from '@/domain/language';
import { createSelection } from '@/domain/report/content-selection';
import { useServices } from '../core/use-services';
import type { ExportSubject } from '../export/export-subject';
import { createReportSettings } from './create-report-settings';

interface EmailReportChoices {
  recipient: string;
  language: Language;
  /** What the preview shows. Whatever sync adds afterwards is not sent. */
  content: ExportSubject;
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
    mutationFn: async ({ recipient, language, content }) => {
      const selection = createSelection(content);
      const choicesKey = JSON.stringify([recipient, language, selection]);
      const requestId = requestIds.current.get(choicesKey) ?? createUuid();
      requestIds.current.set(choicesKey, requestId);

      await sync.syncProject(projectId);
      const settings = createReportSettings(preferences.getState(), language);
      await api.callEndpoint(
        sendEmailReportEndpoint,
        { requestId, projectId, recipient, settings, selection },
        { timeoutMs: SEND_TIMEOUT_MS },
      );
    },
    meta: { showsOwnError: true },
  });
}
