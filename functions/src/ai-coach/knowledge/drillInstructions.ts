import { compilePhrases } from '../language/phrasePattern';

/** How to do the drills whose names do not explain them, by the phrases that name each. */
const INSTRUCTIONS: Record<string, string> = {
  'wall facing squats?':
    'Stand a short step from a wall, facing it, and squat without touching it.',
  'box squats?': 'Sit back until you lightly touch a box or chair, then stand up.',
  'goblet squats?': 'Squat while holding a light weight or a ball against your chest.',
  'split squats?': 'Stand with one foot well ahead of the other, and lower straight down.',
  'reverse lunges?': 'Step backward into the lunge, then push through your front foot to stand.',
  'step downs?': 'Stand on a low step and slowly lower one heel to the floor, knee over your foot.',
  'half kneeling': 'Kneel on one knee with the other foot flat in front, and stay tall.',
  'side planks?':
    'Lie on your side, prop yourself on one forearm, and lift your hips into a straight line.',
  'shoulder taps?': 'From a high plank, tap each shoulder with the opposite hand without rocking.',
  'dead bugs?':
    'Lie on your back with arms and knees up, and slowly lower the opposite arm and leg.',
  'inchworms?': 'From standing, walk your hands out to a plank, then walk them back.',
  'hip hinges': 'With soft knees and a flat back, push your hips back, then stand tall.',
  'pogo (hops?|jumps?)':
    'Bounce on the balls of your feet with nearly straight legs, quick and light.',
  'snap downs?': 'Stand tall on your toes, arms up, then drop fast into a half squat and freeze.',
  'scissor jumps?':
    'Jump with your racket leg behind, swap legs in the air, and land with it in front.',
  'a skips': 'Skip forward, driving one knee to hip height and putting the foot down under you.',
  'straight leg bounds?': 'Run with nearly straight legs, pulling the ground back under your hips.',
  'falling starts?': 'Stand tall, lean forward in one line until you have to step, then run.',
  'build up runs?': 'Start at a jog and speed up smoothly, so that only the end is fast.',
  'quick feet strides?': 'Run at an easy pace with shorter, faster steps than usual.',
  'seated arm (swings?|drives?)':
    'Sit tall with your legs out, and swing your bent arms from cheek to pocket.',
  'form (shots?|shooting)':
    'Shoot slowly from a step or two away, caring only about a clean motion.',
  'rocker throws?':
    'Start with your feet already in your stride, rock back, then rock forward and throw.',
  'towel (drill|throws?)':
    'Hold a small towel instead of a ball, and snap it toward a target out in front.',
  'bow and arrow':
    'Point your other arm at the ball and pull your hitting elbow back, high, before you hit.',
  'drop feed': 'Drop the ball in front of you, let it bounce once, and hit it.',
  'step through swings?': 'Swing, then let your back foot step toward the target as you finish.',
  'shadow (swings?|kicks?|reps?)': 'Do the whole movement without a ball.',
};

const ENTRIES = Object.entries(INSTRUCTIONS).map(([phraseList, instructions]) => ({
  pattern: compilePhrases(phraseList),
  instructions,
}));

export function findDrillInstructions(text: string): string | null {
  const words = text.toLowerCase().replaceAll('-', ' ');
  return ENTRIES.find(({ pattern }) => pattern.test(words))?.instructions ?? null;
}
