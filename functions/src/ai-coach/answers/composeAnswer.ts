import type { CoachAnswer, CoachRequest } from '../coachModel';

export function composeAnswer({ clip: { analysis } }: CoachRequest): CoachAnswer {
  const findings = analysis.error === null ? analysis.improvements : [];
  return {
    topic: 'practice',
    body: analysis.error ?? findings.map((finding) => finding.text).join('\n\n'),
    moments: findings.map(({ t_sec, title }) => ({ t_sec, label: title })),
    suggested_questions: [],
    subject: null,
  };
}
