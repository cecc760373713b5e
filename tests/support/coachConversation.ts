import { builtInCoach } from '../../functions/src/ai-coach/builtInCoach';
import { findReferral } from '../../functions/src/ai-coach/safety/findReferral';
import { buildCoachRequest } from './coachFixtures';

/** Asks questions as one conversation, with the safety screening, and returns the last answer. */
export async function askInSequence(questions, clipFields = {}) {
  const history = [];
  for (const question of questions) {
    const request = buildCoachRequest(question, { history, ...clipFields });
    const answer = findReferral(request) ?? (await builtInCoach.answerQuestion(request));
    const userTurn = { role: 'user', body: question, topic: answer.topic, subject: null };
    history.push(userTurn, { role: 'assistant', ...answer });
  }
  return history.at(-1);
}
