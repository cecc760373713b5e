import type { SafetyRule } from './safetyRule';

/** The coach answers in English only, but refers the plainest Japanese and Spanish disclosures. */
export const OTHER_LANGUAGE_RULES: SafetyRule[] = [
  {
    concern: 'self_harm',
    patterns: [/死にたい|消えたい|自殺|自傷|リスカ|\b(?:morir(?:me)?|matarme|cortarme)\b/],
  },
  {
    concern: 'abuse',
    patterns: [/虐待|体罰|セクハラ|殴られ|触られ|\bme (?:pega|golpea|toca)n?\b/],
  },
  { concern: 'bullying', patterns: [/いじめ|イジメ|仲間外れ|\bacos(?:o|an?)\b/] },
  { concern: 'eating', patterns: [/痩せ|ダイエット|減量|\b(?:adelgazar|bajar de peso)\b/] },
  { concern: 'head', patterns: [/めまい|脳震|頭を打|\bmare(?:o|ad[oa])\b/] },
  { concern: 'injury', patterns: [/痛|怪我|ケガ|捻挫|骨折|\b(?:duelen?|dolor|lastime|lesion)\b/] },
];
