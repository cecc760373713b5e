export interface ReportRow {
  measure: string;
  measured: string;
  target: string;
  isMet: boolean;
  /** One line for each case that failed or needs explaining. */
  details: string[];
}

export interface CaseResult {
  isPassed: boolean;
  description: string;
}

/** A row whose target is that at least minPercent of the cases pass. */
export function createShareRow(
  measure: string,
  cases: CaseResult[],
  minPercent: number,
): ReportRow {
  const failures = cases.filter(({ isPassed }) => !isPassed);
  const passedCount = cases.length - failures.length;
  const percent = (100 * passedCount) / cases.length;
  return {
    measure,
    measured: `${passedCount} of ${cases.length} (${percent.toFixed(1)}%)`,
    target: minPercent === 100 ? 'all' : `≥ ${minPercent}%`,
    isMet: percent >= minPercent,
    details: failures.map(({ description }) => description),
  };
}

export function formatReport(rows: ReportRow[]): string {
  const missedCount = rows.filter(({ isMet }) => !isMet).length;
  const lines = rows.flatMap(({ measure, measured, target, isMet, details }) => [
    `${isMet ? 'met   ' : 'MISSED'}  ${measure}: ${measured}; target ${target}`,
    ...details.map((detail) => `          ${detail}`),
  ]);
  return [...lines, '', `${missedCount} of ${rows.length} targets missed.`].join('\n');
}
