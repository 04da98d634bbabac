import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgressTask } from '@/application/core/use-progress-task';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { SIZES } from '@/ui/tokens';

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
    // The progress replaces the start button, so that a double tap does not cancel the task.
    return (
      <>
        <Button variant="secondary" label={t('common.cancel')} onPress={task.cancel} />
        <Column gap="sm" justify="center" style={{ minHeight: SIZES.touchTarget }}>
          <Text variant="secondaryStrong">{progressLabel}</Text>
          <ProgressBar label={progressLabel} fraction={task.progressFraction} />
        </Column>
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
