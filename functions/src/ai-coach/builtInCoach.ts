import type { CoachModel } from './coachModel';

/** Answers by retrieval from the clip's measurements and the practice knowledge base. */
export const builtInCoach: CoachModel = {
  isExternal: false,
  async answerQuestion(request) {
    // Every function loads this module, and only the coach needs the search index.
    const { composeAnswer } = await import('./answers/composeAnswer');
    return composeAnswer(request);
  },
};
