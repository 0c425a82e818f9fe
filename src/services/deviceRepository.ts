import { mmkvStorage } from '../db/mmkvStorage';
import { createRepository } from '../db/repository';
import { instanceFolder } from './instanceFolder';

export const repository = createRepository(mmkvStorage(instanceFolder));
