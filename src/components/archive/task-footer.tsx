import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgressTask } from '@/application/core/use-progress-task';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';

interface TaskFooterProps<Input> {
  label: string;
  task: ProgressTask<Input>;
  input: Input;
}

/** The button that starts `task`, replaced by its progress while it runs. */
export function TaskFooter<Input>({ label, task, input }: TaskFooterProps<Input>): ReactElement {
  const { t } = useTranslation();
  if (task.isRunning) {
    return (
      <>
        <ProgressBar label={label} fraction={task.progressFraction} />
        <Button variant="secondary" label={t('common.cancel')} onPress={task.cancel} />
      </>
    );
  }
  return (
    <>
      {task.error !== null && <Notice tone="danger" message={translateError(t, task.error)} />}
      <Button label={label} onPress={() => task.start(input)} />
    </>
  );
}
