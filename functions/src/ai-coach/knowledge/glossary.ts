import { compilePhrases } from '../language/phrasePattern';

/** Definitions by the phrases that name their term. A longer term precedes one that it contains. */
const DEFINITIONS: Record<string, string> = {
  'valgus, knee cave, knees caving':
    '**Knee valgus**, or knee cave, is when the knees drift in toward each other instead of staying over the feet.',
  'hip hinge, hinge': 'A **hip hinge** is bending by pushing the hips back with a long, flat back.',
  'knee bend, flexion':
    '**Bend** (or flexion) is how far a joint is folded. A straight leg has 0° of bend, and a right angle is 90°.',
  extension: '**Extension** is straightening a joint, such as your knees and hips as you jump.',
  'lockout, lock out':
    '**Lockout** is finishing a rep with your arms or legs fully straight, without snapping them.',
  'tempo, rhythm':
    '**Tempo** is the timing of a rep: how long one part takes compared with another, such as going down and coming up.',
  'trunk lean, lean, tilt':
    '**Lean** is how far your upper body tips from upright, where 0° is straight up.',
  'trunk, torso': 'Your **trunk**, or torso, is your body from hips to shoulders.',
  'depth, parallel':
    '**Depth** is how low you go. In a squat, "parallel" means your thighs are level with the floor.',
  'body line, sag*, pike, piking':
    'Your **body line** runs from shoulders through hips to ankles. Hips below it are sagging; hips above it are piking.',
  'follow through':
    'The **follow-through** is how you keep moving after release or contact. A full one shows you did not slow down early.',
  'countermovement, dip, load, loading':
    'The **dip**, or load, is the quick bend before you jump, shoot or swing. It works like squeezing a spring.',
  'overstrid*':
    '**Overstriding** is landing with your foot far ahead of your hips, which brakes you on each step.',
  'cadence, step rate': '**Cadence** is how many steps you take in a minute.',
  stride:
    'A **stride** is the step you take when running, or toward the target in a throw or swing.',
  'set point': 'The **set point** is where the ball pauses near your forehead before you shoot.',
  release:
    '**Release** is when the ball leaves your hand. I estimate it from your arm, since I cannot see the ball.',
  contact:
    '**Contact** is when you meet the ball or the ground. I estimate it from your wrist or ankle.',
  trophy:
    'The **trophy position** is the pause in a serve: tossing arm up, hitting arm back, knees bent.',
  backswing: 'The **backswing** is taking your arm, leg or club back before swinging forward.',
  sway: '**Sway** is sliding your hips sideways when they should be turning.',
  'plant foot, support (leg|foot|knee)':
    'The **plant foot**, or support leg, is the one you stand on while the other kicks.',
  'lead (leg|arm|knee|foot)': 'Your **lead** arm or leg is the one nearer the target.',
  'range of motion, rom':
    '**Range of motion** is how far a joint moves from one end of a rep to the other.',
  'eccentric, concentric':
    'The **eccentric** part of a rep is lowering under control. The **concentric** part is pushing back up.',
  isometric: 'An **isometric** exercise is a hold without moving, such as a plank.',
  'plyometrics?, plyos?': '**Plyometrics** are quick jumps and hops that train you to be springy.',
  'kinetic chain':
    'The **kinetic chain** is power passing from legs to hips to trunk to arm, in that order.',
  'neutral spine':
    'A **neutral spine** keeps its natural gentle curve, neither rounded nor arched.',
  'brace, bracing': '**Bracing** is firming your middle as if someone were about to poke it.',
  'alignment, tracking':
    '**Alignment** is how joints line up, such as a knee staying over its foot.',
  'checkpoints?': 'A **checkpoint** is one thing measured in a movement, with a range to aim for.',
  'cues?': 'A **cue** is a few words you say to yourself during a rep, such as "chest up".',
  'degrees?':
    '**Degrees** (°) measure an angle: 90° is a square corner and 180° is a straight line.',
  'a rep, rep mean, reps mean, a set, sets? mean':
    'A **rep** is one full movement. A **set** is a group of reps before a rest, so "2 × 8" means two sets of eight.',
};

const ENTRIES = Object.entries(DEFINITIONS).map(([phraseList, definition]) => ({
  pattern: compilePhrases(phraseList),
  definition,
}));

export function findDefinition(normalizedText: string): string | null {
  return ENTRIES.find(({ pattern }) => pattern.test(normalizedText))?.definition ?? null;
}
