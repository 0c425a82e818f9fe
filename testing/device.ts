import { memoryStorage } from '../src/db/memoryStorage';
import { createRepository } from '../src/db/repository';
import { newRecord } from '../src/directory/records';
import { scoredContest, unscoredContest, withCards } from './contests';

export const save = (repository, id, box, cards = '999') => {
  const before = repository.readContest(id);
  repository.commit({ contest: { before, after: withCards(before, 'Ribs', box, cards) } });
  return repository.readContest(id);
};

/** A device with Spring Smoke, three Saves on, and a second contest. */
export function device({ phone }: { phone: boolean }) {
  const [main, copies] = [memoryStorage(), phone ? memoryStorage() : undefined];
  const launch = () => createRepository(main, copies);
  const repository = launch();
  const blank = unscoredContest(6);
  repository.commit({ contest: { before: null, after: blank }, directory: blank.teams.map(recordOf) });
  const name = main.names().find((each) => each.startsWith('contest-'));
  const saves = [101, 102, 103].map((box) => save(repository, blank.id, box));
  repository.commit({ contest: { before: null, after: scoredContest(2, { seed: 2, name: 'Other' }) } });
  repository.upkeep();
  const store = main.open(name);
  const spoil = (key) => store.set(key, store.get(key).replace('2027', '2028'));
  const aside = () => main.open(`aside-${name}`).keys();
  return { main, launch, repository, id: blank.id, saves, name, store, spoil, aside };
}

export const recordOf = (team) => newRecord(team.directoryId, team);
export const outcomes = (repository) => repository.upkeep().map(({ outcome }) => outcome);
export const listed = (repository) => repository.listContests().map(({ name, problem }) => problem ?? name);
