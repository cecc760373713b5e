import { createGroup } from '../language/phrasePattern';

export const HEAD = createGroup('head, skull, forehead, temple, face, jaw, chin, nose, helmet');

/** Body parts that technique advice does not mention, so naming one suggests a symptom. */
export const INTERNAL_BODY_PART = createGroup(`
  achilles, tendons?, ligaments?, cartilage, kneecaps?, collarbone, tailbone, ribs?, groin, bones?
  rotator cuff, growth plate, stomach, tummy, belly, throat, lungs?, heart, tooth, teeth, lip, nose
  ears?, jaw, skull, skin, toenails?, fingernails?, (my|a) nails?, knuckles?, pinky, thumbs?, vision, eyesight, nerve
`);

export const BODY_PART = createGroup(`
  ${HEAD}, ${INTERNAL_BODY_PART}, knees?, ankles?, elbows?, wrists?, shoulders?, hips?, back, spine
  neck, chest, arms?, legs?, foot, feet, heels?, toes?, fingers?, hands?, shins?, calf, calves
  thighs?, quads?, hamstrings?, hammy, hammies, glutes?, butt, forearms?, biceps?, triceps?, arch
  muscles?, joints?, eyes?, abs, pelvis, palms?
`);

export const ADULT = createGroup(`
  coach*, trainer, teacher, instructor, assistant, physio, manager, adult, grown ?up, man, stranger
  dad, father, mom, mum, mother, parents?, step*, uncle, aunt, grandpa, grandfather, guardian, foster
  neighbou?r, babysitter, volunteer, driver, tutor, pastor, priest, scout, older \\w+, lady, woman
`);

export const PEER = createGroup(`
  team ?mates?, team, captains?, seniors?, upperclassmen, kids?, boys?, girls?, guys?, players?
  classmates?, friends?, boyfriend, girlfriend, ex, brother, sister, cousin, others, varsity
`);

export const PERSON = createGroup(`
  ${ADULT}, ${PEER}, he, she, they, hes, shes, theyre, someone, everyone, people, person
`);

export const FOOD = createGroup(
  'eat*, ate, food, meals?, breakfast, lunch*, dinners?, supper, snacks?, carbs',
);
