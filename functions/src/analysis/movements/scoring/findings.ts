import type { Finding } from '@clubform/domain/documents/analysis';
import { lowerFirst, maxBy, minBy } from 'es-toolkit';
import type { Evaluation } from './evaluateCheckpoint';
import { getTimeSec } from './scores';
import { listReadings, selectEvidence } from './selectEvidence';
import { describeScope, describeValue, type Evidence, type WordingContext } from './wording';

const MAX_FINDING_COUNT = 3;

export interface Findings {
  headline: string;
  strengths: Finding[];
  improvements: Finding[];
}

function createFinding(
  { evaluation, readings, shown }: Evidence,
  context: WordingContext,
  wording: Pick<Finding, 'title' | 'text' | 'cue' | 'drill'>,
): Finding {
  const isHold = context.definition.repetitionNoun === 'hold';
  return {
    ...evaluation.target,
    ...wording,
    checkpoint_id: evaluation.checkpoint.id,
    value: shown.value,
    t_sec: getTimeSec(shown.frame),
    joints: shown.joints,
    repetitions: isHold ? [1] : readings.map(({ repetitionIndex }) => repetitionIndex + 1),
  };
}

function describeEvidence(
  observation: string,
  evidence: Evidence,
  context: WordingContext,
): string {
  const { evaluation, shown } = evidence;
  const scope = describeScope(evidence, context);
  return `${observation}${scope}, with ${describeValue(evaluation.checkpoint, shown.value)}.`;
}

function writeImprovement(evidence: Evidence, context: WordingContext): Finding[] {
  const fault = evidence.evaluation.checkpoint[evidence.shown.nearerLimit];
  if (!fault) return [];
  const { title, observation, cue, drill } = fault;
  const text = `${describeEvidence(observation, evidence, context)} ${cue}`;
  return [createFinding(evidence, context, { title, text, cue, drill })];
}

function writeStrength(evidence: Evidence, context: WordingContext): Finding {
  const { title, observation } = evidence.evaluation.checkpoint.strength;
  const text = describeEvidence(observation, evidence, context);
  return createFinding(evidence, context, { title, text, cue: null, drill: null });
}

/** The improvement for a clip without a fault: the reading with the least margin. */
function writeNextStep(evaluations: Evaluation[], context: WordingContext): Finding[] {
  const evidence = minBy(listReadings(evaluations), ({ shown }) => shown.margin);
  const fault = evidence?.evaluation.checkpoint[evidence.shown.nearerLimit];
  if (!evidence || !fault) return [];
  const name = lowerFirst(evidence.evaluation.checkpoint.name);
  const observation =
    evidence.shown.margin >= 0
      ? `Everything we measured is in range. Your ${name} was nearest the edge`
      : `Almost everything we measured is in range. Your ${name} slipped outside it`;
  const text = `${describeEvidence(observation, evidence, context)} ${fault.cue}`;
  return [
    createFinding(evidence, context, {
      title: `Fine-tune your ${name}`,
      text,
      cue: fault.cue,
      drill: fault.drill,
    }),
  ];
}

/** The strength for a clip with a fault in every checkpoint: the reading with the most margin. */
function writeBestMoment(evaluations: Evaluation[], context: WordingContext): Finding[] {
  const evidence = maxBy(listReadings(evaluations), ({ shown }) => shown.margin);
  if (!evidence) return [];
  if (evidence.shown.margin >= 0) return [writeStrength(evidence, context)];
  const name = lowerFirst(evidence.evaluation.checkpoint.name);
  const observation = `Nothing is in range yet, but your ${name} came closest`;
  const text = `${describeEvidence(observation, evidence, context)} Build from there.`;
  return [
    createFinding(evidence, context, {
      title: `Closest to target: ${name}`,
      text,
      cue: null,
      drill: null,
    }),
  ];
}

function writeHeadline(strengths: Finding[], improvements: Finding[]): string {
  const [strength, secondStrength] = strengths.map(({ title }) => title);
  const improvement = improvements[0] && lowerFirst(improvements[0].title);
  if (!strength) return `Start here: ${improvement ?? 'the basics'}`;
  if (improvement) return `${strength}, now ${improvement}`;
  return secondStrength ? `${strength}, ${lowerFirst(secondStrength)}` : strength;
}

export function writeFindings(evaluations: Evaluation[], context: WordingContext): Findings {
  const { faults, passes } = selectEvidence(evaluations, context);
  const improvements = faults
    .slice(0, MAX_FINDING_COUNT)
    .flatMap((evidence) => writeImprovement(evidence, context));
  const nextStep = improvements.length > 0 ? [] : writeNextStep(evaluations, context);
  const strengths = passes
    .filter(({ evaluation }) => evaluation.checkpoint.id !== nextStep[0]?.checkpoint_id)
    .slice(0, MAX_FINDING_COUNT)
    .map((evidence) => writeStrength(evidence, context));

  return {
    headline: writeHeadline(strengths, improvements),
    strengths: strengths.length > 0 ? strengths : writeBestMoment(evaluations, context),
    improvements: [...improvements, ...nextStep],
  };
}
