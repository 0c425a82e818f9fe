import type { Article } from '../types';

export const DESK_HELP: Article = { title: 'The turn-in desk', icon: 'inbox', passages: [] };
