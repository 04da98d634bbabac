import { AppError } from '../errors/app-error';

export function parseJsonFile(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError('file-damaged', 'text is not valid JSON', { cause: error });
  }
}
