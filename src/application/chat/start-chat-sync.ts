import { startAccountTask, type BackgroundTask, type TaskContext } from '../core/background-task';
import type { ChatServices } from './chat-services';

/** Most users never write to support, so a device without a thread makes no request. */
export function startChatSync(
  context: TaskContext & Pick<ChatServices, 'chatRepository' | 'supportChat'>,
): BackgroundTask {
  return startAccountTask(context, async (uid) => {
    if ((await context.chatRepository.listMessages(uid)).length > 0) {
      await context.supportChat.syncThread(uid);
    }
  });
}
