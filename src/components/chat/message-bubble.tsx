import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import type { ChatMessage } from '@/domain/chat/chat-message';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';

const SENDER_STYLES = {
  support: { align: 'flex-start', fill: 'surface', border: 'border', text: 'text' },
  user: { align: 'flex-end', fill: 'primary', border: 'primary', text: 'onPrimary' },
} as const;

const STATE_STYLES = {
  queued: { glyph: Clock, color: 'warning' },
  sent: { glyph: Check, color: 'textHint' },
} as const;

export function MessageBubble({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormatters();
  const { align, fill, border, text } = SENDER_STYLES[message.fromSupport ? 'support' : 'user'];
  const { glyph, color } = STATE_STYLES[message.state];
  return (
    <Column gap="xs" align={align} style={styles.message}>
      <View style={[styles.bubble, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        <Text color={text} selectable>
          {message.body}
        </Text>
      </View>
      <Row canWrap justify={align} style={styles.caption}>
        {message.fromSupport && (
          <Text variant="metadata" color="textSecondary">
            {t('support.title')}
          </Text>
        )}
        <Text variant="metadata">{formatDateTime(message.sentAt)}</Text>
        {!message.fromSupport && (
          <Row gap="xs">
            <Icon glyph={glyph} color={color} size={14} />
            <Text variant="metadata" color={color}>
              {t(`support.states.${message.state}`)}
            </Text>
          </Row>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACING.sm },
  bubble: { maxWidth: '85%', padding: SPACING.md, borderRadius: RADII.card, borderWidth: 1 },
  caption: { paddingHorizontal: SPACING.xs },
});
