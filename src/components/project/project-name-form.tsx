import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/limits';
import { projectNameSchema } from '@/domain/project/entities';
import { SingleFieldForm } from './single-field-form';

interface ProjectNameFormProps {
  initialName?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
}

export function ProjectNameForm({ initialName, ...formProps }: ProjectNameFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SingleFieldForm
      {...formProps}
      label={t('projects.name')}
      initialText={initialName}
      schema={projectNameSchema}
      invalidMessage={t('projects.nameInvalid', { limit: LIMITS.projectNameLength })}
    />
  );
}
