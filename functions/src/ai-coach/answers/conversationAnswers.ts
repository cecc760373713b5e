import { compilePhrases } from '../language/phrasePattern';
import type { Draft, Question } from './draft';

const ABILITIES =
  'I can explain the score, a body part or a rep, and suggest a drill, a warm-up or a plan for the week.';
// The safety rules cannot recognize every wording, so a reply to anything unrecognized includes this.
const SAFETY_REMINDER =
  'If something hurts or is worrying you, tell your coach or another adult you trust.';

const SMALL_TALK = [
  {
    pattern: compilePhrases(
      '^(hi|hey|hello|yo|sup|hiya|good (morning|afternoon|evening)|what is up|how are you)( there| coach)?$',
    ),
    reply: `Hi! ${ABILITIES} Where shall we start?`,
  },
  {
    pattern: compilePhrases(
      '^(ok |cool |great |nice |got it |will do |that helps )+(thanks|thank you)$, ^(ok )?(thanks|thank you|cheers)( \\w+)?( \\w+)?( \\w+)?$, ^(ok|cool|nice|great|got it|bet|will do|makes sense|sounds good|bye|see you|yes|yeah|no|nope)( \\w+)?$',
    ),
    reply: "Any time. Film another clip after a few practices, and we'll see what changed.",
  },
  {
    pattern: compilePhrases(
      'who are you, what are you$, are you (a |an )?(real|human|person|bot|robot|ai|chatgpt), what can (you (do|help)|i ask), ^help$',
    ),
    reply: `I'm Clubform's AI coach: a program, not a person. ${ABILITIES}`,
  },
].map(({ pattern, reply }) => ({ pattern, draft: { intent: 'small_talk', advice: [reply] } }));

export const OFF_TOPIC_DRAFT: Draft = {
  intent: 'off_topic',
  advice: [`I can only help with sport practice and this clip. ${SAFETY_REMINDER}`],
};

export const CLARIFICATION_DRAFT: Draft = {
  intent: 'clarification',
  advice: [
    `I'm not sure what you mean. Could you say it another way? ${ABILITIES}`,
    SAFETY_REMINDER,
  ],
};

export function answerSmallTalk({ text }: Question): Draft | null {
  return SMALL_TALK.find(({ pattern }) => pattern.test(text))?.draft ?? null;
}
