import type { ChatMessage } from '@/domain/chat/chat-message';
import type { BackgroundTask } from '../core/background-task';

/** The device's copy of each account's support thread. */
export interface ChatRepository {
  /** In thread order. */
  listMessages(uid: string): Promise<ChatMessage[]>;
  saveMessage(uid: string, message: ChatMessage): Promise<void>;
  /** The text that is typed but not yet sent. */
  readDraft(uid: string): Promise<string>;
  saveDraft(uid: string, text: string): Promise<void>;
}

export interface SupportChat {
  /** Stores a message, which the next `syncThread` sends. */
  queueMessage(uid: string, body: string): Promise<void>;
  /** Sends the queued messages in order and pulls new ones. Calls run one at a time. */
  syncThread(uid: string): Promise<void>;
  /** The next `syncThread` tells the account's other devices. */
  markThreadRead(uid: string): Promise<void>;
  /** Resolves once every earlier `syncThread` call has settled. */
  waitUntilIdle(): Promise<void>;
}

export interface ChatServices {
  chatRepository: ChatRepository;
  supportChat: SupportChat;
  chatSync: BackgroundTask;
}
