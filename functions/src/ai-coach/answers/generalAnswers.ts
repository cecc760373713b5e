import { isMovementId, getFilmingTip, MOVEMENTS } from '@clubform/domain/movements';
import type { Article } from '../knowledge/article';
import { findBodyArea } from '../knowledge/bodyAreas';
import { findDrillInstructions } from '../knowledge/drillInstructions';
import { findDefinition } from '../knowledge/glossary';
import { getWarmUpExercises } from '../knowledge/warmUps';
import { compilePhrases } from '../language/phrasePattern';
import { findArticleByFullText, findArticleByKeyPhrase } from '../retrieval/searchArticles';
import type { Draft, Question } from './draft';

// Answers that need no score, so they also serve a clip whose analysis failed.

const DEFINITION_PATTERN = compilePhrases(
  'what (is|are) (a |an |the )?(?!my|wrong|up|good|best)\\w+( \\w+)?( \\w+)?$, means?, meaning, meant by, define, definition, what is that word',
);
const OWN_RESULT_PATTERN = compilePhrases(
  'my, his, her, their, drills?, should, about, target, aim, ideal, good, right',
);
const FILMING_PATTERN = compilePhrases(
  'film*, (record|recording|rerecord)(?<!(a|the|my) record), camera, tripod, lighting, slow ?mo*, fps, portrait, landscape, (put|place|hold|set up|prop) (my|the) phone, phone (go|be), (better|good|clearer|best) (video|clip), (side|front) (view|or)',
);
const WARM_UP_PATTERN = compilePhrases(
  'warm* (\\w+ )?up, (do|stretch*) before, get* (ready|loose), loosen up, pre (game|practice) routine',
);
const STRETCH_PATTERN = compilePhrases('stretch*, flexib*, mobility, loosen');
const STRENGTHEN_PATTERN = compilePhrases('strength*, stronger, build');

export function describeArticle({ id, text }: Article): Draft {
  return { intent: 'article', advice: [text], articleId: id };
}

export function answerDefinition({ text }: Question): Draft | null {
  const isAsked = DEFINITION_PATTERN.test(text) && !OWN_RESULT_PATTERN.test(text);
  const definition = findDrillInstructions(text) ?? (isAsked ? findDefinition(text) : null);
  return definition ? { intent: 'definition', advice: [definition] } : null;
}

export function answerFilming({ text, clip: { analysis, movementLabel } }: Question): Draft | null {
  if (!FILMING_PATTERN.test(text)) return null;
  const basics =
    'Prop the phone up so it stays still, use good light, and keep other people out of the frame.';
  if (analysis.error !== null) {
    return {
      intent: 'filming',
      observation: analysis.error,
      advice: [`${analysis.tip} ${basics}`],
    };
  }
  const { movement_id, camera_view, skipped_checkpoints } = analysis;
  const tip = isMovementId(movement_id)
    ? MOVEMENTS[movement_id].filmingTip
    : getFilmingTip(movementLabel, null);
  const view = camera_view === 'oblique' ? 'at a slant' : `from the ${camera_view}`;
  const skipped = skipped_checkpoints.map(({ name, tip }) => `**${name}** wasn't measured. ${tip}`);
  return {
    intent: 'filming',
    observation: `This clip was filmed **${view}**.`,
    advice: [`${tip} ${basics}`, skipped.join('\n')].filter(Boolean),
  };
}

export function answerWarmUp({ text, clip: { analysis } }: Question): Draft | null {
  if (!WARM_UP_PATTERN.test(text)) return null;
  const exercises = getWarmUpExercises(analysis.error === null ? analysis.movement_id : null);
  const lines = [
    "Here's a warm-up that takes about 8 minutes.",
    '**Get warm:** 3 minutes of easy jogging or skipping.',
    `**Loosen up:** ${exercises}.`,
    '**Build up:** 5 reps of the movement at half effort, then 3 near full effort.',
  ];
  return {
    intent: 'warm_up',
    advice: [lines.join('\n'), 'Save long, held stretches for afterward.'],
  };
}

export function answerConditioning({ text }: Question): Draft | null {
  const area = findBodyArea(text);
  if (area && STRETCH_PATTERN.test(text)) {
    return {
      intent: 'conditioning',
      advice: [`${area.stretch} Do it while you're warm, and keep it gentle.`],
    };
  }
  if (area && STRENGTHEN_PATTERN.test(text)) {
    return {
      intent: 'conditioning',
      advice: [`${area.exercise} Do it two or three times a week, with a day off between.`],
    };
  }
  return null;
}

export function answerByLongKeyPhrase({ text }: Question): Draft | null {
  const match = findArticleByKeyPhrase(text);
  return match && match.wordCount > 1 ? describeArticle(match.article) : null;
}

export function answerByKeyPhrase({ text }: Question): Draft | null {
  const match = findArticleByKeyPhrase(text);
  return match && describeArticle(match.article);
}

export function answerByFullText({ text }: Question): Draft | null {
  const article = findArticleByFullText(text);
  return article && describeArticle(article);
}
