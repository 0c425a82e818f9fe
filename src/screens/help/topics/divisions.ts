import type { Article } from '../types';

export const DIVISIONS_HELP: Article = { title: 'Divisions', icon: 'groups', passages: [] };
