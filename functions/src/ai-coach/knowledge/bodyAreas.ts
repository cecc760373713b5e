import { compilePhrases } from '../language/phrasePattern';

export interface BodyArea {
  name: string;
  pattern: RegExp;
  /** The words by which a checkpoint's guide names this area. */
  guideTerms: string[];
  tip: string;
  exercise: string;
  stretch: string;
}

const BODY_AREAS: BodyArea[] = [
  {
    name: 'elbows',
    pattern: compilePhrases('elbows?, forearms?, chicken wing*, triceps?, biceps?'),
    guideTerms: ['elbow', 'forearm'],
    tip: 'Keep your elbows relaxed and moving in line with the action, not flaring out.',
    exercise: '**Incline push-ups**: hands on a bench, elbows angled back. 2 sets of 10.',
    stretch: 'Reach one hand down behind your neck and gently guide the elbow for 20 seconds.',
  },
  {
    name: 'knees',
    pattern: compilePhrases('knees?'),
    guideTerms: ['knee'],
    tip: 'Keep your knees soft and pointing the same way as your toes.',
    exercise: '**Slow step-ups** with the knee over the foot. 2 sets of 8 each side.',
    stretch: 'Stand tall, hold one foot behind you and keep your knees together for 20 seconds.',
  },
  {
    name: 'wrists',
    pattern: compilePhrases('wrists?, fingers?'),
    guideTerms: ['wrist'],
    tip: 'Keep your wrists in line with your forearms, and no tenser than they need to be.',
    exercise: '**Wrist rocks**: on all fours, rock gently forward and back. 2 sets of 10.',
    stretch: 'Press your palms together and lower them gently for 20 seconds.',
  },
  {
    name: 'hands',
    pattern: compilePhrases('hands?'),
    guideTerms: ['hand'],
    tip: 'Keep your hands relaxed. A tight grip slows the whole arm.',
    exercise: '**Ball squeezes**: squeeze a soft ball for 3 seconds. 2 sets of 10 each hand.',
    stretch: 'With your arm straight, gently ease your fingers back for 20 seconds.',
  },
  {
    name: 'shoulders',
    pattern: compilePhrases('shoulders?'),
    guideTerms: ['shoulder'],
    tip: 'Keep your shoulders loose and down, away from your ears.',
    exercise: '**Wall slides**: back against a wall, slide your arms up and down. 2 sets of 10.',
    stretch: 'Bring one arm across your chest and hold it gently for 20 seconds.',
  },
  {
    name: 'hips',
    pattern: compilePhrases('hips?, butt, bum, glutes?, pelvis, booty'),
    guideTerms: ['hip'],
    tip: 'Start the movement from your hips, and keep them level.',
    exercise: '**Glute bridges**: lie on your back and lift your hips. 2 sets of 12.',
    stretch: 'Kneel on one knee and ease your hips forward for 20 seconds each side.',
  },
  {
    name: 'back and chest',
    pattern: compilePhrases(
      '(my|the|his|her|their|lower|upper) back(?! (leg|knee|foot|arm|elbow)), spine, chest, trunk, torso, upper body, posture',
    ),
    guideTerms: ['back', 'trunk', 'chest'],
    tip: 'Stay long through your back, with your middle firm.',
    exercise: '**Bird dogs**: on all fours, reach out the opposite arm and leg. 2 sets of 8.',
    stretch: 'On all fours, slowly round and arch your back 8 times.',
  },
  {
    name: 'head',
    pattern: compilePhrases('head, neck, eyes?, chin, where (should|do) i (be )?look*'),
    guideTerms: ['head'],
    tip: 'Keep your head still and in line with your back, with your eyes on one spot.',
    exercise: '**Spot reps**: do 8 slow reps without taking your eyes off one mark.',
    stretch: 'Slowly tip one ear toward your shoulder for 15 seconds each side.',
  },
  {
    name: 'feet and ankles',
    pattern: compilePhrases('foot, feet, ankles?, heels?, toes?, calf, calves'),
    guideTerms: ['foot', 'feet', 'ankle', 'heel'],
    tip: 'Feel your weight across the whole foot, and keep your steps quiet.',
    exercise: '**Calf raises**: rise slowly onto your toes and lower. 2 sets of 12.',
    stretch: 'Lean on a wall with one leg straight behind, heel down, for 20 seconds each side.',
  },
  {
    name: 'arms',
    pattern: compilePhrases('arms?'),
    guideTerms: ['arm', 'elbow'],
    tip: 'Keep your arms loose, and let them follow your legs and trunk.',
    exercise: '**Push-ups**, from a bench if needed. 2 sets of 8.',
    stretch: 'Put a forearm on a door frame and gently turn away for 20 seconds.',
  },
  {
    name: 'legs',
    pattern: compilePhrases('legs?, thighs?, quads?, hamstrings?, shins?, lower body'),
    guideTerms: ['leg', 'knee', 'thigh', 'shin'],
    tip: 'Bend your knees and push the ground away. Most power starts there.',
    exercise: '**Split squats**: one foot forward, lower straight down. 2 sets of 8 each side.',
    stretch: 'Put one heel forward and tip from the hips with a flat back for 20 seconds.',
  },
];

export function findBodyArea(normalizedText: string): BodyArea | null {
  return BODY_AREAS.find(({ pattern }) => pattern.test(normalizedText)) ?? null;
}
