import type { ScoredMovement } from '@clubform/domain/documents/analysis';
import MiniSearch from 'minisearch';
import { getCheckpointGuide } from '../../analysis/movements/checkpointGuides';
import { findBodyArea } from '../knowledge/bodyAreas';
import { compilePhrases } from '../language/phrasePattern';
import { getFuzziness, listContentStems } from '../language/searchTerms';

/** The checkpoint vocabulary that each everyday phrase stands for. */
const SYNONYMS = Object.entries({
  depth:
    'deep*, low(er)? enough, (go|get|going|squat*|sit*) (down )?(low|lower|down), how low, far (enough )?down, down (far )?enough, shallow, parallel, range of motion, half reps?, all the way down',
  'lean trunk chest posture':
    'tip(s|ping|ped)? (forward|over), lean*, tilt*, hunch*, slouch*, upright, fold*, (fall*|bend*|bent|far|too) (over|forward|back(ward)?s?), posture',
  'tempo rhythm':
    'too (fast|slow|quick*), rush*, paus*, bounc*, pace, timing, tempo, rhythm, speed, slow* down, (go|move|going) (slower|faster), how (fast|slow) should, control*, drop* fast',
  alignment:
    'cav(e|es|ed|ing), (go|going|come|coming|turn*|fall*|collaps*|buckl*) in(ward*)?, valgus, knock kneed, track*',
  'lockout extension finish':
    'lock* out, lockout, all the way up, (the|at) top, stand* (up|tall), straighten*, exten*',
  line: 'sag*, droop*, pik(e|ing), (body|back) straight, straight (body|line), banana, hips? (too )?(high|low|drop*)',
  'finish follow': 'follow* through, finish*',
  'extension set': 'release',
  landing: 'land*',
  'stride placement': 'strid*, overstrid*, step*',
  'dip load': 'dip*, load*, crouch*',
  stance: 'wide*, narrow*, apart',
  'balance steadiness': 'wobbl*, stable, steady, shak*, off balance',
  'reach height': 'high enough, reach*, contact point',
}).map(([terms, phraseList]) => ({ terms, pattern: compilePhrases(phraseList) }));

const MOVEMENT_WORD_PATTERN = compilePhrases(
  'squat*, lung*, push ups?, planks?, jump*, runs?, running, sprint*, shots?, shoot*, (?<!arm )swings?, throw*, pitch*, kicks?, spik*, serv*, forehand, smash, ball, score, first, most, hold* \\w+ back',
  'g',
);
const IMPROVEMENT_BOOST = 1.5;

function createIndex(analysis: ScoredMovement): MiniSearch {
  const index = new MiniSearch({
    fields: ['name', 'bodyParts', 'wording'],
    tokenize: listContentStems,
    searchOptions: {
      fuzzy: getFuzziness,
      boost: { name: 3, bodyParts: 2 },
      boostDocument: (id) =>
        analysis.improvements.some(({ checkpoint_id }) => checkpoint_id === id)
          ? IMPROVEMENT_BOOST
          : 1,
    },
  });
  index.addAll(
    [...analysis.checkpoints, ...analysis.skipped_checkpoints].map(({ id, name }) => {
      const guide = getCheckpointGuide(analysis.movement_id, id);
      const titles = [guide?.strength, guide?.tooLow, guide?.tooHigh].map(
        (wording) => wording?.title,
      );
      return {
        id,
        name,
        bodyParts: guide?.bodyParts.join(' '),
        wording: [id, ...titles].join(' '),
      };
    }),
  );
  return index;
}

/** Returns the ids of the measured and skipped checkpoints that the text is about, best first. */
export function searchCheckpoints(normalizedText: string, analysis: ScoredMovement): string[] {
  const index = createIndex(analysis);
  const bodyTerms = findBodyArea(normalizedText)?.guideTerms.join(' ') ?? '';
  const synonyms = SYNONYMS.filter(({ pattern }) => pattern.test(normalizedText));
  const query = [
    normalizedText.replace(MOVEMENT_WORD_PATTERN, ''),
    bodyTerms,
    ...synonyms.map(({ terms }) => terms),
  ].join(' ');
  const ids = index.search(query).map(({ id }) => String(id));
  if (bodyTerms === '') return ids;

  // A question that names a body part is never answered with a checkpoint about another one.
  const bodyIds = index.search(bodyTerms).map(({ id }) => String(id));
  return ids.filter((id) => bodyIds.includes(id));
}
