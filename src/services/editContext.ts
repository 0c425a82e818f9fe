import type { EditContext } from '../contest/types';
import { randomId } from './randomId';

export const editContext = (): EditContext => ({ now: new Date().toISOString(), newId: randomId });
