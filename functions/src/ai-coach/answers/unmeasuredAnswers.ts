import { compilePhrases } from '../language/phrasePattern';
import type { Draft, ScoredQuestion } from './draft';
import { describeCheckpoint, getMoment } from './wording';

/** Says what was not measured, then what was. */
export function explainUnmeasured(
  { priority }: ScoredQuestion,
  reason: string,
  tip: string,
): Draft {
  return {
    intent: 'not_measured',
    observation: `${reason} ${tip}\n\nHere's what I did find. ${describeCheckpoint(priority)}`,
    moments: [getMoment(priority)],
    checkpointId: priority.result.id,
  };
}

const UNMEASURABLE_SUBJECTS = Object.entries({
  'speeds or distances':
    'mph, kph, km h, how (fast|high|far|hard) (was|did|is|am|were), (ball|swing|serve|pitch|top|exit|club) (speed|velo*) (was|is), what (is|was) my (velocity|vertical|jump height|time|top speed), inches, cm',
  cadence: '(my|his|her|their) (cadence|step rate), steps per minute',
  'the ball':
    '(did|does) ~ go in, did i (make|score|miss|hit) (it|the|that), (the|my) (ball|shuttle) (go|went|land*|spin*), (much|my) (spin|arc), (was|is) (it|that) a (strike|goal|foul)',
  'the grip, racket, bat or club': 'grip*, (racket|bat|club) (face|angle|path|head), club ?face',
  'wrist action': 'wrist (snap|flick|angle), (flick*|snap*) (my|the) wrist',
  'how much the back rounds': 'back ~ (round*|arch*|curv*), (round*|arch*) ~ back, butt wink',
  'how much the body rotates': 'rotat*, separation, twist*',
}).map(([subject, phraseList]) => ({ subject, pattern: compilePhrases(phraseList) }));

export function answerUnmeasurable(question: ScoredQuestion): Draft | null {
  const match = UNMEASURABLE_SUBJECTS.find(({ pattern }) => pattern.test(question.text));
  if (!match) return null;
  return explainUnmeasured(
    question,
    `I can't measure **${match.subject}**: I only track 17 points on the body from one camera.`,
    'A coach watching in person can check that.',
  );
}
