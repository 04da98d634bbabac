import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/application/account/use-account';
import { useIsOnline } from '@/application/core/use-is-online';
import { usePreferences } from '@/application/core/use-preferences';
import { applyChoice, SHAPES_ONLY_CHOICE } from '@/application/export/content-choice';
import { useSendEmailReport } from '@/application/share/use-send-email-report';
import { sendEmailReportEndpoint } from '@/domain/api/sharing-endpoints';
import { hasShapes } from '@/domain/shape/load-shapes';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FormTextField } from '@/ui/form-text-field';
import { ListGroup } from '@/ui/list-group';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { ContentSelector } from '../export/content-selector';
import { NoShapesState } from '../export/no-shapes-state';
import { GuideButton } from '../guide/guide-button';
import { LanguageRow } from '../region/language-row';
import { ProjectSubjectRoute, type ProjectSubjectProps } from './project-subject-route';
import { SubjectSummary } from './subject-summary';

const formSchema = sendEmailReportEndpoint.requestSchema.pick({ recipient: true });

function EmailReportForm({ projectId, subject }: ProjectSubjectProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const preferences = usePreferences();
  const [language, setLanguage] = useState(preferences.language);
  const [choice, setChoice] = useState(SHAPES_ONLY_CHOICE);
  const content = applyChoice(subject, choice);
  const sending = useSendEmailReport(projectId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { recipient: '' },
  });
  const header = { title: t('emailReport.title'), subtitle: subject.title };
  const replyHint = t('emailReport.replyHint', { email: account?.email });

  if (!hasShapes(subject)) {
    return (
      <Screen {...header}>
        <NoShapesState />
      </Screen>
    );
  }
  if (sending.isSuccess) {
    const title = t('emailReport.sent', { email: sending.variables.recipient });
    return (
      <Screen {...header} footer={<Button label={t('common.done')} onPress={closeScreen} />}>
        <EmptyState glyph={MailCheck} tone="success" title={title} message={replyHint} />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      headerActions={<GuideButton article="sharing" />}
      footer={
        <>
          {!hasShapes(content) && <Notice message={t('export.nothingSelected')} />}
          {sending.isError && <Notice tone="danger" message={translateError(t, sending.error)} />}
          <Button
            glyph={Send}
            label={t('emailReport.send')}
            isBusy={sending.isPending}
            isDisabled={!isOnline || !hasShapes(content)}
            onPress={handleSubmit(({ recipient }) =>
              sending.mutate({ recipient, language, content }),
            )}
          />
        </>
      }
    >
      {!isOnline && <Notice tone="warning" message={t('emailReport.offline')} />}
      <FormTextField
        control={control}
        name="recipient"
        label={t('emailReport.recipient')}
        hint={replyHint}
        invalidMessage={t('emailReport.invalidRecipient')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ListGroup>
        <LanguageRow title={t('emailReport.language')} value={language} onChange={setLanguage} />
      </ListGroup>
      <ContentSelector
        title={t('emailReport.preview')}
        footnote={t('emailReport.contentsHint')}
        subject={subject}
        choice={choice}
        onChange={setChoice}
        maxPhotoCount={0}
        preview={<SubjectSummary subject={content} />}
      />
    </Screen>
  );
}

export function EmailReportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProjectSubjectRoute
      title={t('emailReport.title')}
      renderScreen={(props) => <EmailReportForm {...props} />}
    />
  );
}
