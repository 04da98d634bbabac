import type { ChatRepository } from '@/application/chat/chat-services';
import { getAccountKeyPrefix } from '@/application/core/account-namespace';
import type { CoreAdapters } from '@/application/core/core-services';
import {
  chatMessageSchema,
  compareChatMessages,
  type ChatMessage,
} from '@/domain/chat/chat-message';
import { parseStoredJson } from './stored-json';

function getMessageKeyPrefix(uid: string): string {
  return `${getAccountKeyPrefix(uid)}chat/messages/`;
}

function getDraftKey(uid: string): string {
  return `${getAccountKeyPrefix(uid)}chat/draft`;
}

/** One key for each message. A corrupt message is reported and hides no other. */
export function createChatRepository({
  keyValueStore,
  crashReporter,
}: Pick<CoreAdapters, 'keyValueStore' | 'crashReporter'>): ChatRepository {
  function parseMessage(json: string | null, key: string): ChatMessage | null {
    try {
      return json === null ? null : parseStoredJson(chatMessageSchema, json, key);
    } catch (error) {
      crashReporter.reportError(error);
      return null;
    }
  }

  return {
    listMessages: async (uid) => {
      const keys = await keyValueStore.listKeys(getMessageKeyPrefix(uid));
      const values = await keyValueStore.getItems(keys);
      return values
        .map((json, index) => parseMessage(json, keys[index]))
        .filter((message) => message !== null)
        .sort(compareChatMessages);
    },
    saveMessage: (uid, message) =>
      keyValueStore.setItem(`${getMessageKeyPrefix(uid)}${message.id}`, JSON.stringify(message)),
    readDraft: async (uid) => (await keyValueStore.getItem(getDraftKey(uid))) ?? '',
    saveDraft: (uid, text) => keyValueStore.setItem(getDraftKey(uid), text),
  };
}
