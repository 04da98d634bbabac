import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanUseFeature } from '@/application/account/use-can-use-feature';
import { useRequireFeature } from '@/application/account/use-require-feature';
import { useIsOnline } from '@/application/core/use-is-online';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import { applyChoice, SHAPES_ONLY_CHOICE } from '@/application/export/content-choice';
import type { ExportSubject } from '@/application/export/export-subject';
import { useCreatePublicLink } from '@/application/share/use-public-links';
import { LIMITS } from '@/domain/limits';
import { hasShapes } from '@/domain/shape/load-shapes';
import { Button } from '@/ui/button';
import { ListGroup } from '@/ui/list-group';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { ContentSelector } from '../export/content-selector';
import { LanguageRow } from '../region/language-row';
import { ShareScreenFrame } from './share-screen-frame';
import { SubjectSummary } from './subject-summary';

interface NewLinkScreenProps {
  projectId: string;
  subject: ExportSubject;
  /** Present when the project has links to return to. */
  onClose?: () => void;
}

export function NewLinkScreen({ projectId, subject, onClose }: NewLinkScreenProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const preferences = usePreferences();
  const isOnline = useIsOnline();
  const canCreateLink = useCanUseFeature('public-links');
  const requireFeature = useRequireFeature();
  const { mutate, isPending, progressFraction } = useCreatePublicLink(projectId);
  const [choice, setChoice] = useState(SHAPES_ONLY_CHOICE);
  const [language, setLanguage] = useState(preferences.language);
  const content = applyChoice(subject, choice);

  async function createLink(): Promise<void> {
    if (await requireFeature('public-links')) {
      mutate({ content, language }, { onSuccess: onClose });
    }
  }

  return (
    <ShareScreenFrame
      subtitle={subject.title}
      onBack={onClose}
      footer={
        <>
          {!hasShapes(content) && <Notice message={t('export.nothingSelected')} />}
          {isPending && (
            <ProgressBar label={t('publicLink.creating')} fraction={progressFraction} />
          )}
          <Button
            glyph={canCreateLink ? Link : Lock}
            label={t('publicLink.create')}
            isBusy={isPending}
            isDisabled={!isOnline || !hasShapes(content)}
            onPress={createLink}
          />
        </>
      }
    >
      <Notice message={t('publicLink.snapshotNotice', { date: formatDate(clock.now()) })}>
        <Text variant="secondary" color="text">
          {t('publicLink.accessNotice')}
        </Text>
      </Notice>
      <ContentSelector
        title={t('publicLink.preview')}
        footnote={t('publicLink.previewHint')}
        subject={subject}
        choice={choice}
        onChange={setChoice}
        maxPhotoCount={LIMITS.linkPhotoCount}
        preview={<SubjectSummary subject={content} />}
      />
      <ListGroup footnote={t('publicLink.languageHint')}>
        <LanguageRow value={language} onChange={setLanguage} />
      </ListGroup>
    </ShareScreenFrame>
  );
}
