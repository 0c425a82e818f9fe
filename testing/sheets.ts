import { planImport } from '../src/directory/teamList/plan/plan';
import { readTable } from '../src/directory/teamList/table';
import { readList } from '../src/directory/teamList/teams';
import type { ListTarget } from '../src/directory/teamList/types';

export const listOf = (text: string, target?: ListTarget) => readList(readTable(text, target), 'US');

/** The teams that the list would add to an empty directory. */
export const teamsOf = (text: string) => planImport(listOf(text).rows, []).teams.map(({ details }) => details);

export const namesOf = (text: string) => teamsOf(text).map(({ name }) => name);

export const reasonsOf = (text: string) => listOf(text).rows.flatMap(({ skipped }) => skipped ?? []);
