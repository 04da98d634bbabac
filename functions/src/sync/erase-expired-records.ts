import type { ServerContext } from '../server-context';

export async function eraseExpiredRecords(context: ServerContext): Promise<void> {}
