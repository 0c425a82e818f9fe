import type { Article } from '../types';

export const AWARDS_HELP: Article = { title: 'Awards mode', icon: 'campaign', passages: [] };
