import type { Article } from '../types';

export const SEASON_HELP: Article = { title: 'Season standings', icon: 'leaderboard', passages: [] };
