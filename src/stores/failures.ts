import { messageOf, Refusal } from '../contest/refusal';
import { inform } from './prompts';

export function reportFailure(error: unknown): Promise<void> {
  return error instanceof Refusal ? inform(error.title, error.reason) : inform("That didn't work", messageOf(error));
}
