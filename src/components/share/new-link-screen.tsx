import Images from 'lucide-react-native/icons/images';
import Languages from 'lucide-react-native/icons/languages';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCanUseFeature } from '@/application/account/use-can-use-feature';
import { useRequireFeature } from '@/application/account/use-require-feature';
import { useIsOnline } from '@/application/core/use-is-online';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import type { ExportSubject } from '@/application/export/export-subject';
import { useCreatePublicLink } from '@/application/share/use-public-links';
import { LIMITS } from '@/domain/limits';
import { listNoteTexts } from '@/domain/report/report-notes';
import { Button } from '@/ui/button';
import { ListGroup } from '@/ui/list-group';
import { SwitchRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { SelectRow } from '@/ui/select-row';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { LANGUAGE_OPTIONS } from '../region/region-rows';
import { PhotoSelector } from './photo-selector';
import { ShareScreenFrame } from './share-screen-frame';
import { SubjectSummary } from './subject-summary';

interface NewLinkScreenProps {
  projectId: string;
  subject: ExportSubject;
  /** Present when the project has links to return to. */
  onClose?: () => void;
}

const NOTE_PREVIEW_LINE_COUNT = 3;

export function NewLinkScreen({ projectId, subject, onClose }: NewLinkScreenProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const preferences = usePreferences();
  const isOnline = useIsOnline();
  const canCreateLink = useCanUseFeature('public-links');
  const requireFeature = useRequireFeature();
  const { mutate, isPending, progressFraction } = useCreatePublicLink(projectId);
  const [includesNotes, setIncludesNotes] = useState(true);
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const [language, setLanguage] = useState(preferences.language);

  const { missingPhotoCount } = subject;
  const noteTexts = listNoteTexts(subject);
  const photos = subject.photos.filter((photo) => photoIds.includes(photo.id));

  function includePhotos(isIncluded: boolean): void {
    const photoCount = isIncluded ? LIMITS.linkPhotoCount : 0;
    setPhotoIds(subject.photos.slice(0, photoCount).map((photo) => photo.id));
  }

  async function createLink(): Promise<void> {
    if (await requireFeature('public-links')) {
      const settings = { ...preferences, language };
      // Without a note here there was no choice, so a note that sync adds must stay private.
      const request = { settings, includesNotes: includesNotes && noteTexts.length > 0, photos };
      mutate(request, { onSuccess: onClose });
    }
  }

  return (
    <ShareScreenFrame
      subtitle={subject.title}
      onBack={onClose}
      footer={
        <>
          {isPending && (
            <ProgressBar label={t('publicLink.creating')} fraction={progressFraction} />
          )}
          <Button
            glyph={canCreateLink ? Link : Lock}
            label={t('publicLink.create')}
            isBusy={isPending}
            isDisabled={!isOnline}
            onPress={createLink}
          />
        </>
      }
    >
      <Notice message={t('publicLink.snapshotNotice', { date: formatDate(clock.now()) })}>
        <Text variant="secondary">{t('publicLink.accessNotice')}</Text>
      </Notice>
      <ListGroup title={t('publicLink.preview')} footnote={t('publicLink.previewHint')}>
        <SubjectSummary subject={subject} />
        {noteTexts.length > 0 && (
          <SwitchRow
            glyph={StickyNote}
            title={t('export.includeNotes')}
            description={t('export.noteCount', { count: noteTexts.length })}
            isChecked={includesNotes}
            onChange={setIncludesNotes}
          />
        )}
        {includesNotes &&
          noteTexts.map((text, index) => (
            <Text
              key={index}
              variant="secondary"
              color="textSecondary"
              numberOfLines={NOTE_PREVIEW_LINE_COUNT}
              style={styles.note}
            >
              {text}
            </Text>
          ))}
        {subject.photos.length > 0 && (
          <SwitchRow
            glyph={Images}
            title={t('export.includePhotos')}
            description={t('export.selectedCount', {
              selected: photos.length,
              total: subject.photos.length,
            })}
            isChecked={photos.length > 0}
            onChange={includePhotos}
          />
        )}
        {photos.length > 0 && (
          <PhotoSelector photos={subject.photos} selectedIds={photoIds} onChange={setPhotoIds} />
        )}
      </ListGroup>
      {missingPhotoCount > 0 && (
        <Notice tone="neutral" message={t('export.missingPhotos', { count: missingPhotoCount })} />
      )}
      <ListGroup footnote={t('publicLink.languageHint')}>
        <SelectRow
          glyph={Languages}
          title={t('common.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </ListGroup>
    </ShareScreenFrame>
  );
}

const styles = StyleSheet.create({ note: { margin: SPACING.md } });
