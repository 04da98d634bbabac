import type { ServerContext } from '../server-context';

export async function resumeAccountDeletions(context: ServerContext): Promise<void> {}
