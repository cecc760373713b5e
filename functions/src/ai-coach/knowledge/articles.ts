import { ANALYSIS_HELP_ARTICLES } from './analysisHelp';
import type { Article } from './article';
import { MINDSET_ARTICLES } from './mindset';
import { RECOVERY_ARTICLES } from './recovery';
import { SPORT_SKILL_ARTICLES } from './sportSkills';
import { TRAINING_ARTICLES } from './training';

export const ARTICLES: Article[] = [
  ...ANALYSIS_HELP_ARTICLES,
  ...SPORT_SKILL_ARTICLES,
  ...MINDSET_ARTICLES,
  ...RECOVERY_ARTICLES,
  ...TRAINING_ARTICLES,
];
