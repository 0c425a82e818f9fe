import type { Article } from '../types';

export const PLAN_HELP: Article = { title: 'The table plan', icon: 'table-restaurant', passages: [] };
