import type { ServerContext } from '../../functions/src/server-context';

export async function loadDemoData(context: ServerContext): Promise<void> {}
