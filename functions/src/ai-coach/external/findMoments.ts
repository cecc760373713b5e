import { formatPlaybackTime } from '@clubform/domain/dates';
import type { AnalysisOutcome } from '@clubform/domain/documents/analysis';
import type { Moment } from '@clubform/domain/documents/coachChat';
import { uniq } from 'es-toolkit';

/** Returns a moment for each m:ss in text at which the analysis has a finding or a repetition. */
export function findMoments(text: string, analysis: AnalysisOutcome): Moment[] {
  if (analysis.error !== null) return [];
  const candidates: Moment[] = [
    ...[...analysis.improvements, ...analysis.strengths].map(({ t_sec, title }) => ({
      t_sec,
      label: title,
    })),
    ...analysis.repetitions.map(({ key_event_sec }, index) => ({
      t_sec: key_event_sec,
      label: `Rep ${index + 1}`,
    })),
    ...analysis.checkpoints.map(({ t_sec, name }) => ({ t_sec, label: name })),
  ];
  return uniq(text.match(/\b\d:[0-5]\d\b/g) ?? []).flatMap(
    (time) => candidates.find(({ t_sec }) => formatPlaybackTime(t_sec) === time) ?? [],
  );
}
