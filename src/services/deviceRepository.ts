import { createRepository } from '../db/repository';
import { mainStorage, secondCopies } from './deviceStorage';

export const repository = createRepository(mainStorage, secondCopies);
