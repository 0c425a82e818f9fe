import { groupedBy } from '../../base/lists';
import { packChanges } from '../history/packed';
import { inheritNotes, withGuestsMarked } from '../history/record';
import type { ContestFile } from './schema';

function fromVersion1(file: ContestFile): ContestFile {
  const boxes = groupedBy(file.scoreCards, (card) => JSON.stringify([card.categoryId, card.teamId]));
  const scoreCards = [...boxes.values()].flatMap((cards) => withGuestsMarked(cards, file.judges));
  return { ...file, schemaVersion: 2, scoreCards, history: [], changes: packChanges(inheritNotes(file.history)) };
}

/** The first takes version 1 to version 2, and so on. */
const STEPS = [fromVersion1];

/** A file of any version as today's. Without a record of changes, it holds no more than version 1 did. */
export const upgraded = (file: ContestFile): ContestFile =>
  STEPS.slice(file.changes ? file.schemaVersion - 1 : 0).reduce((older, step) => step(older), file);
