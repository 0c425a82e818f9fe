import type { HelpTopic } from '../../routes/routes';
import { APP_ARTICLES } from './appArticles';
import { RESULTS_ARTICLES } from './resultsArticles';
import { SCORING_ARTICLES } from './scoringArticles';
import { SETUP_ARTICLES } from './setupArticles';
import type { Article } from './types';

/** In the order of a contest day. */
export const ARTICLES: Record<HelpTopic, Article> = {
  ...SETUP_ARTICLES,
  ...SCORING_ARTICLES,
  ...RESULTS_ARTICLES,
  ...APP_ARTICLES,
};
