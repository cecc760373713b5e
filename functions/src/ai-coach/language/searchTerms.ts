import { stemmer } from 'stemmer';

/** Words that say nothing about which checkpoint or article a question means. */
const STOP_WORDS = new Set(
  `advice anything everything honest idea ideas maybe pointers recommend stuff suggest suggestions
  a about after again all also always am an and any are as at bad be because been before being best
  better bit but by can cant clip coach correct could did didnt do does doesnt doing dont down drill
  drills during enough even every exercise exercises fine fix for form from get getting give go going
  good got had has have he help her here him his how i id if im improve in into is isnt it its ive
  just keep kind know less let like little look looked looking looks lot make many me more much my
  need no not now of off ok on one only or our out over please practice really rep reps right say
  says she should so some something still stop technique tell than that thats the their them then
  there they thing things think this tip tips to too try up us use very video want was way we well
  were what when where which while who why will with work would wrong you your`.split(/\s+/),
);

export function listStems(normalizedText: string): string[] {
  return (normalizedText.toLowerCase().match(/[a-z0-9]+/g) ?? []).map((word) => stemmer(word));
}

export function listContentStems(normalizedText: string): string[] {
  const words = normalizedText.toLowerCase().match(/[a-z]{2,}/g) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map((word) => stemmer(word));
}

const MIN_FUZZY_STEM_LENGTH = 8;

/** One edit, and only for long stems: among short ones, a near match is another word. */
export function getFuzziness(stem: string): number | false {
  return stem.length >= MIN_FUZZY_STEM_LENGTH ? 1 : false;
}
