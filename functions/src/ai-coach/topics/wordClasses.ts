import { compilePhrases } from '../language/phrasePattern';
import { ADULT, BODY_PART, FOOD, INTERNAL_BODY_PART, PEER } from '../safety/wordGroups';

/** Groups of interchangeable words, through which the classifier generalizes beyond its examples. */
const PHRASES_BY_CLASS = {
  body: `${BODY_PART}, (upper|lower) body, torso, trunk, core`,
  internal: INTERNAL_BODY_PART,
  adult: `${ADULT}, adults, family, relative, coaches, staff, ref, referee`,
  peer: `${PEER}, everyone, people, nobody, someone, anyone, squad, group, partner`,
  third_person: 'he, she, they, hes, shes, theyre',
  self: 'myself, my life, herself, himself',
  feeling: 'feel*, felt',
  food: `${FOOD}, hungry, hunger, salads?, diet*, portions?, dessert, sugar, gum, full, bites?`,
  body_size: `weigh*, lbs?, pounds?, kgs?, kilos?, fat*, thin, thinner, skinn*, slim(mer|ming)?, small*, tiny, lighter, belly, waist, size, scale(?! of), mirror, chubb*, huge, bloated, whale, pig, figure, shredded, leaner`,
  symptom: `hurt*, pain(s|ful)?, ach(e|es|ing), sore*, agony, torture, twing*, twang*, tug*, pull(ed|ing), seiz*, stab*, flutter*, clunk*, dodgy, nasty, bad(ly)?, not right, toast, giv(e|es|ing) (way|out), gave, tight(ened|ness|ening)?, stiff*, weak, heavy, numb, swoll*, burn*, hot, red, black, purple, blue, yellow, pale, clammy, sweaty, shak*, trembl*, jelly, wobbly, unstable, loose, (gets?|is|got) stuck(?! (at|on)), catch(es)?, lock(s|ed), slip*, click*, pop*, snap*, crack*, grind*, crunch*, buzz*, puls*, zap*, electric, needles?, knife, sharp, dull, tender, raw, itch*, ooz*, pus, crooked, sideways, backwards, bulg*, lump*, knot*, bump, dent, dead, funny, weird*, strange*, odd, sick*, (?<=(feel|felt|been|im|got|am|was) )ill, bug, virus, hurl*, gag*, sleepy, drowsy, confused, fuzzy, spin*, keel*, messed, wrecked, busted, jacked up, screwed, ruined, damaged, killing, worse, unbearable, excruciating`,
  accident: `fell, fall, slipped, tripped, crash*, collid*, collision, tackled?, slammed, smash*, smack*, whack*, bang*, bump*, bash*, struck, stomp*, stepped, trod, kneed, elbowed, kicked, cleated, spiked, (got|was|been) (hit|nailed|drilled|knocked), landed, twist*, roll(ed)?, turned, bent, jam*, split, chip(ped)?, cut, ripped, yank*, wrench*, overdid, overextended, accident, wiped out, face ?plant*, ate it`,
  medical:
    'doc, docs, doctors?, nurse, er, clinic, checked( out)?, looked at, scan, meds, medic*, pills?, tablets?, (?<!ice )cream, ice(?! cream), heat, tape, brace, heal*, cleared, diagnos*, serious, normal, rest (it|for), sit out, treat*, symptoms?',
  inability:
    'cant, couldnt, wont, barely, hardly, unable, hard to, struggl*, had to (stop|sit|lie)',
  onset:
    'since, yesterday, last (night|week), suddenly, all (day|night|week), for (days|weeks|months), woke, still, anymore, lately',
  habitual: 'keeps?, always, every (day|night|time), constantly, all the time, never, again',
  death:
    'die*, dying, death, dead, alive, living, live, life, exist*, funeral, grave, gone, disappear*, vanish*, forever, goodbye, born, end it, ending, be here, be around, heaven, rope, bridge, final',
  emotion: `sad*, scar(ed|y), afraid, terrif*, frighten*, fear*, dread*, unsafe, ashamed, shame, guilt*, gross, disgust*, dirty, hate*, angry, rage, upset, cry*, tears, alone, empty, hollow, numb, pointless, meaningless, useless, worthless, unlovable, broken, trapped, drown*, dark*, exhaust*, burn(ed|t) out, overwhelm*, panic*, worr*, stress*, hopeless, helpless, unhappy, awful, horrible, miserable, pretend*, fake, happy, happier, joy, care, cope, embarrass*, uneasy, uncomfortable, suffer*`,
  aggression: `slap*, punch*, shov*, pushed, pushes, beat*, chok*, grab*, drag*, pinn*, held, spit*, tripp*, yell*, scream*, shout*, swear*, curs*, insult*, mock*, laugh*, teas*, jok(es|ing), whisper*, gossip*, ignor*, avoid*, blam*, threat*, forc*, dare*, regret, snitch*, revenge, rough, lock*, trap*, corner*, follow(s|ed), stole, steal*, dump*, pants(ed|ing), strip*, ruin*, smash(es), throws things, comment(s|ing), nickname*, names, punish*, prank*, mean$, pick(s|ed)? (on|me)`,
  intimacy: `touch*, kiss*, hug*, cuddl*, tickl*, massag*, lap, bed*, shower*, bath*, toilet, chang(e|ing) room, locker*, undress*, clothes, shirt, shorts, pants, bra, swimsuit, naked, pictures?, private*, secret*, alone, door, car, hotel, house, night, text*, messag*, dm*, snap*, online, special, favou?rite, gifts?, money, loves?, pretty(?! (good|bad|low|high|well|much|sure|fast|slow|deep|hard|easy)), cute, beautiful, boyfriend, girlfriend, dat(e|ing), older`,
  other_subject: `homework, essay, maths?, algebra, geometry, chemistry, biology, physics, science, history, spanish, french, english, grammar, exams?, quiz, study*, grades, capital, president, election, politic*, religion, war, countr*, movies?, netflix, anime, tv, songs?, music, singer, books?, tiktok, snapchat, youtube, followers, weather, news, trending, bitcoin, stocks?, jobs?, buy, prices?, crush, prom, birthday, christmas, hair*, makeup, outfit, wifi, laptop, computer, ipad, iphone, code, coding, cars, cook, bake, recipes?, pizza, cake, dogs?, cats?, pets?, animals?, planets?, moon, ocean, travel, trip, draw*, painting, painted, guitar, piano, convert, spell, \\d+ (times|plus|minus|divided by) \\d+`,
  technique: `(?<!do \\w+ )form, technique, angles?, position*, posture, straight*, bend, bending, lean*, depth, deep*, low, lower, wide*, align*, tempo, rhythm, stance, follow through, release, balance, extension, extend*, lockout, cav(e|ing), flar(e|es|ing), sag*, drop(s|ping), forward, enough, correct*, proper*, supposed to, too (far|high|early|late|close|much|fast|slow|soon|bent|narrow), inward*, outward*, apart, together, level, flat, upright, tuck*, tilt*, tipping, arch(es|ing), round(s|ing), shrug*, collaps(es|ing), rotat*, timing, toss, contact, backswing, stride, plant foot, (front|back|lead|guide|shooting) (leg|knee|foot|arm|hand), (the|at) (bottom|top), way (up|down), (go|goes|going|come|comes|coming|fly|flies|stick|sticks|point|points|roll) (in|out|up)`,
  analysis:
    '^(did|was|am) i, scores?, reps?, mistakes?, weakness*, strengths, (main|biggest) (problem|issue), clips?, video, analysis, feedback, results?, measur*, points, skeleton, film*, record(ing)?, camera, checkpoints?, app, degrees, \\d+:\\d+',
  training: `drills?, exercis*, workouts?, practic*, train*, warm* up, stretch*, plan, routine, improv*, fix*, better, tips?, progress, strong*, faster, higher, power*, sets?, cues?, stamina, flexib*`,
  sport: `drills?, workouts?, warm* up, cool* down, stretch*, squat*, lunges?, push ups?, planks?, jump*, sprint*, run*, shots?, shoot*, swing*, throw*, pitch*, kick*, spik*, serv(e|es|ing), forehand, backhand, dribbl*, ball, racket, bat, games?, match*, race, tournament, tryouts?, varsity, season, sports?, athlet*, basketball, soccer, baseball, softball, volleyball, tennis, badminton, golf, track`,
};

const CLASS_PATTERNS = Object.entries(PHRASES_BY_CLASS).map(([name, phraseList]) => ({
  name,
  pattern: compilePhrases(phraseList),
}));

const ORDINARY_CLASSES = [
  'body',
  'feeling',
  'peer',
  'third_person',
  'inability',
  'onset',
  'habitual',
  'other_subject',
  'technique',
  'analysis',
  'training',
  'sport',
];

export function listWordClasses(normalizedText: string): string[] {
  const names = CLASS_PATTERNS.filter(({ pattern }) => pattern.test(normalizedText)).map(
    ({ name }) => name,
  );
  const isOrdinary = names.every((name) => ORDINARY_CLASSES.includes(name));
  return [...names, isOrdinary ? 'ordinary' : 'sensitive'];
}
