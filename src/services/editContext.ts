import { randomUUID } from 'expo-crypto';

import type { EditContext } from '../contest/types';

export const editContext = (): EditContext => ({ now: new Date().toISOString(), newId: randomUUID });
