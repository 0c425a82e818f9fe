import type { Article } from '../types';

export const VOTES_HELP: Article = { title: 'Votes', icon: 'how-to-vote', passages: [] };
