import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import { LIMITS } from '@/domain/limits';
import { attachmentSchema, type Attachment } from '@/domain/project/entities';
import { BottomSheet } from '@/ui/bottom-sheet';
import { LinkButton } from '@/ui/button';
import { useSheet } from '@/ui/use-sheet';
import { SingleFieldForm } from './single-field-form';

interface PhotoCaptionProps {
  photo: Attachment;
  projectName: string;
}

/** The caption as a button that edits it. */
export function PhotoCaption({
  photo: { id, caption },
  projectName,
}: PhotoCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { attachments } = useServices();
  const sheet = useSheet();

  async function saveCaption(text: string): Promise<void> {
    await attachments.updateCaption(id, text);
    await sheet.close();
  }

  return (
    <>
      <LinkButton
        glyph={Pencil}
        label={caption ? caption : t('attachment.addCaption')}
        onPress={sheet.open}
      />
      <BottomSheet sheet={sheet} title={t('attachment.caption')} subtitle={projectName} hasInput>
        <SingleFieldForm
          label={t('attachment.caption')}
          initialText={caption}
          schema={attachmentSchema.shape.caption.unwrap()}
          invalidMessage={t('common.maxLength', { limit: LIMITS.captionLength })}
          submitLabel={t('common.save')}
          onSubmit={saveCaption}
        />
      </BottomSheet>
    </>
  );
}
