import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgressTask } from '@/application/core/use-progress-task';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

interface TaskFooterProps {
  task: Omit<ProgressTask<never>, 'start'>;
  progressLabel: string;
  /** The button that starts `task`. */
  children: ReactElement;
}

/** Shows the last error of `task` above its button, and only its progress while it runs. */
export function TaskFooter({ task, progressLabel, children }: TaskFooterProps): ReactElement {
  const { t } = useTranslation();
  if (task.isRunning) {
    return (
      <>
        <Text variant="secondaryStrong">{progressLabel}</Text>
        <ProgressBar label={progressLabel} fraction={task.progressFraction} />
        <Button variant="secondary" label={t('common.cancel')} onPress={task.cancel} />
      </>
    );
  }
  return (
    <>
      {task.error !== null && <Notice tone="danger" message={translateError(t, task.error)} />}
      {children}
    </>
  );
}
