import type { Article } from '../types';

export const KIT_HELP: Article = { title: 'The contest kit', icon: 'print', passages: [] };
