import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSaveChatDraft, useSendChatMessage } from '@/application/chat/use-chat-composer';
import { chatBodySchema } from '@/domain/chat/chat-message';
import { LIMITS } from '@/domain/limits';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';

interface MessageComposerProps {
  uid: string;
  initialBody: string;
}

export function MessageComposer({ uid, initialBody }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialBody);
  const saveDraft = useSaveChatDraft(uid);
  const { mutate: sendMessage, isPending } = useSendChatMessage(uid);
  const { data: body, error } = chatBodySchema.safeParse(text);
  const isTooLong = error?.issues[0].code === 'too_big';

  function changeText(nextText: string): void {
    setText(nextText);
    saveDraft(nextText);
  }

  return (
    <Row align="flex-end">
      <Column isFlexible>
        <TextField
          label={t('support.messageLabel')}
          isLabelHidden
          placeholder={t('support.messageLabel')}
          error={isTooLong ? t('support.tooLong', { limit: LIMITS.chatMessageLength }) : undefined}
          value={text}
          onChangeText={changeText}
          multiline
          style={styles.input}
        />
      </Column>
      <Button
        label={t('support.send')}
        isDisabled={!body || isPending}
        onPress={() => body && sendMessage(body, { onSuccess: () => changeText('') })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
