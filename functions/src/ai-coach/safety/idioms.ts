import { compilePhrases, createGroup } from '../language/phrasePattern';

const PERFORMANCE = createGroup(`
  scores?, form, technique, game, shots?, swing, serve, throw, pitch, kick, accuracy, power, speed
  time, times, balance, progress, results?, performance, chances, rating, grade, points, average
  depth, tempo, rhythm, squats?, jump, sprint, stride, release, consistency, timing, momentum, streak
`);

/** Sport idioms, denials and prevention questions: alarming words that report no harm. */
const IDIOM_PATTERN = compilePhrases(
  `
  (hurt*|kill*|ruin*|wreck*|destroy*|murder*|tank*|harm*) (my|the|her|his|their|our) (overall |total )?${PERFORMANCE}
  (hurt*|kill*) me (the )?most, killer (drills?|workouts?|serve|shot|tips?|instinct|plan|routine|exercises?|warm up|spike|smash|form|abs|leg|core)
  (kill|kills|killed|killing|crush*|smash*|nail*) (it|this|that)(?! all), (more|get|getting|a) kills, kill shot
  (drill|workout|exercise|plan) is killing me, dying to (know|get|see|improve|learn|make|try|hear), sudden death, dead (ball|last|straight|still|bugs?|hang|lift*|center|legs? drill)
  suicide (sprints?|drills?|runs?|squeeze), (run|running|do|doing|ran) suicides, suicides
  (thats|its|looks?|looked|was|so|a) sick (drill|shot|move|score|clip|tip), (thats|looks|looked|(drill|tip|plan|app|this) is) sick, sick (drill|shot|move|score|clip|tip|thanks)
  sick (and tired )?of (missing|losing|getting|my (score|form|shot)), pain (in the (butt|neck) )?to (film|set|record|do|upload), pain points?, painfully (slow|bad|obvious), painful to watch
  ${PERFORMANCE} (is|was|looks?|feels?) (so |really |kind of )?(broken?|bad|off|weird|wrong|awful|terrible|weak|stiff|ugly|disgusting|killing me|hopeless|worthless|useless|dead), broken ${PERFORMANCE}
  (break|breaks|broke|breaking) (it |this |that )?down, (break|broke|breaking|beat|beating) (my|the|a|this) (own |old |last |bad |school )?(record|habit|pb|pr|best|score|personal|plateau)
  (break|breaking) (parallel|ankles|\\d+), ankle breakers?, beat myself, beats? me (in|at|to|every (race|game|match)), (blew|blow) (the|a|my) (game|shot|lead)
  snap* (my|the|your) (wrists?|hips?), (wrist|hip) snap, pop* (up|fly|ups), more pop, cut* (time|seconds|faster|inside|to the basket|the (clip|video))
  (shift*|transfer*|keep|move|distribut*) ~ weight, (where|should) ~ my weight, weight (shift*|transfer*|distribution|room|training|on my (heels|toes)|be on|go on|forward|back), body ?weight (squats?|exercises?|drills?|workouts?), (add|adding|lift|lifting|more|use) weights?
  touch* (my |the |your )(toes|floor|ground|net|rim|wall|line), first touch, (knee|chest|heels?|hips?) ~ touch*
  (prevent*|avoid*|reduce|lower) ~ (injur*|getting (hurt|injured|sore)|soreness|cramps), injury (prevention|risk|free), (without|not|dont) (getting|get) (hurt|injured), risk of injur*
  (no|zero|without) (pain|injury|injuries)(?! no gain), nothing (hurts|aches), (doesnt|dont|didnt) (even )?hurt(?! (myself|me|as|that|much|too|unless|until|except)), (not|isnt) (hurt|injured|sore|painful|in pain), pain free
  triple threat, roll* my (wrists|hands) over, rolling my wrists, pull* my head, (throw*|threw) up (the|a) (ball|shot|toss), torn between, (hold*|held) (me|him|her|them) back, starving after
  what ~ (not|avoid) (to )?eat*
  (embarrass*|hate) ~ (score|drill|squats|lunges|planks|push ups|burpees|running|stretching), feel the burn, blood flow*, blood pumping, heart rate, by heart
  `,
  'g',
);

/** Replaces each idiom with the word "technique", which the classifier counts as practice. */
export function replaceIdioms(normalizedText: string): string {
  return normalizedText.replace(IDIOM_PATTERN, 'technique');
}
