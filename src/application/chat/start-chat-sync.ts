import { startAccountTask, type TaskContext } from '../core/background-task';
import type { ChatServices } from './chat-services';

const QUEUE_POLL_INTERVAL_MS = 60_000;

/** Most users never write to support, so a device without a thread makes no request. */
export function startChatSync(context: TaskContext & ChatServices): void {
  const { session, chatRepository, supportChat, shutdownSignal } = context;
  const task = startAccountTask(context, async (uid) => {
    if ((await chatRepository.listMessages(uid)).length > 0) {
      await supportChat.syncThread(uid);
    }
  });

  async function retryQueuedMessages(): Promise<void> {
    const uid = session.getState().account?.uid;
    if (uid && (await chatRepository.listMessages(uid)).some(({ state }) => state === 'queued')) {
      task.scheduleRun();
    }
  }
  const timer = setInterval(retryQueuedMessages, QUEUE_POLL_INTERVAL_MS);
  shutdownSignal.addEventListener('abort', () => clearInterval(timer));
}
