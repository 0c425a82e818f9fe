import { create } from 'zustand';

import { createRepository } from '../db/repository';
import { mainStorage, secondCopies } from './deviceStorage';
import { useTurn } from './tabs/turn';

export const repository = createRepository(mainStorage, secondCopies);

/** Runs each time that this tab's turn to write comes, before any screen is drawn. */
export const onTurn = (begin: () => void): void => void useTurn.subscribe((turn) => turn === 'writing' && begin());

onTurn(repository.reopen);

/** A store of something that is read from the repository, and read again in case another tab has changed it. */
export function createStored<State>(read: () => State) {
  const store = create(read);
  onTurn(() => store.setState(read(), true));
  return store;
}
