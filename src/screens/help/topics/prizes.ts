import type { Article } from '../types';

export const PRIZES_HELP: Article = { title: 'Prize money', icon: 'payments', passages: [] };
