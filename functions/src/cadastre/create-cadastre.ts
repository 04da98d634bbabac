import type { ServerContext } from '../server-context';
import type { Cadastre } from './cadastre';

export function createCadastre(context: ServerContext): Cadastre {
  return {} as Cadastre;
}
