import { defineRule, type SafetyRule } from './safetyRule';
import { BODY_PART, HEAD, INTERNAL_BODY_PART } from './wordGroups';

const EMERGENCY_RULES = [
  defineRule(
    'emergency',
    `(cant|couldnt|hard to|trouble|struggl* to|barely|difficult*|not|stopped|hardly) (even |really )?breath*
    (cant|couldnt) ~ (my breath|air), short(ness)? of breath, gasping, wheez*, asthma, inhaler, epipen
    allergic, anaphyla*, seizures?, convuls*, unconscious, unresponsive, (wont|not|isnt) (wake|waking) up
    (pass|passed|passing|passes|black|blacked|blacking|blacks) out, blackouts?, faint*, heat ?(stroke|exhaustion)
    (i|he|she|friend|teammate|someone) (just |almost |nearly )?collapsed, stopped sweating, palpitations
    chest (pains?|hurts?|aches?|burns?|tightness|pressure), (pain|pressure|tight*) ~ chest, chest ~ (flutter*|tight*|heavy|squeez*|hurt*)
    heart ~ (racing|races|pound*|skip*|flutter*|weird|funny|irregular|fast|hurt*), throat ~ (clos*|tight|swell*)
    lips? ~ blue, cough* ~ blood, (cant|couldnt) feel (my|his|her), bone ~ (sticking|poking), wont stop bleeding`,
  ),
];

const HEAD_RULES = [
  defineRule(
    'head',
    `concuss*, dizz*, light ?headed, wooz*, dazed, head ?aches?, migraines?, vertigo, whiplash, disorient*
    knocked (out|me out|cold), (see|seeing|saw|seen) ~ (stars|spots|double|dots|sparkles), (double|tunnel) vision
    (vision|eyes?|eyesight|sight|everything|things|it all) ~ (blurr*|fuzzy|black|dark|white|spotty|spin*|spun)
    (room|world|gym|court|floor|head) ~ (spin*|spun), ears? ~ ring*, ringing, bell rung, rung my bell
    brain fog, foggy, groggy, (lights?|noises?|screens?) ~ (bother*|too bright|too loud), sensitive to (light|noise)
    (cant|dont|couldnt) remember ~ (happened|game|match|fall*|hit|getting|half|practice|after), (cant|couldnt) (see|think|walk) (straight|properly)
    (hit|hits|hitting|bang*|bump*|smack*|whack*|knock*|slam*|bonk*|crack*|smash*|bash*|clash*|struck|butted) (the \\w+ of )?(my|his|her|our|their)? ?${HEAD}s?
    (hit|kicked|elbowed|kneed|blow|knock|punch*|nailed|drilled|smack*|whack*|took|caught|clocked|struck) ~ (in|to|on|off) (the|my) (\\w+ of (the|my) )?(${HEAD}|eye|ear|mouth), (ball|bat|racket|puck|elbow|knee) to the ${HEAD}
    (fell|landed|fall) ~ on (my|his|her) (${HEAD}|neck), head ~ (hit|hits|bounced|smacked|slammed|pound*|feels?|felt|fuzzy), head ?butt*, head (injury|knock|first), (since|after) ~ (header|collision|tackle|crash|fall|hit)`,
  ),
];

const INJURY_SYMPTOM_RULES = [
  defineRule(
    'injury',
    `hurt(s|ing)?, pain(s|ful|fully|killers?)?, aches?, ached, aching, achy, sore*, ouch*, ow+, owie, agony, injur*, reinjur*, sprain*, strain*
    swell*, swollen, swole up, puffy, puffed, inflam*, bruis*, bleed*, bled, blood*, fractur*, dislocat*, hyperextend*
    torn, tore, (a|muscle|partial) tear, ruptur*, numb, numbness, tingl*, pins and needles, throb*, sting(s|ing)?, stung, twinge*
    cramp*, spasm*, charley horse, blisters?, splints?, \\w+itis, osgood, severs, meniscus, acl, mcl, ucl, hernia, sciatica, scoliosis
    limp, limping, limped, hobbl*, crutch*, (a|my|the) (cast|sling|brace|boot), (knee|ankle|wrist|back) brace, stitches, (a|side) stitch, surgery, operation
    physio*, physical therap*, rehab*, x ?ray, mri, hospital, urgent care, ambulance, doctor, nurse, first aid, bandage*
    ibuprofen, advil, tylenol, motrin, aleve, aspirin, paracetamol, ice (it|my|pack), iced, icing, (tape|taped|wrap) (it|my), ice or heat
    nause*, queasy, vomit*, puk*, barf*, (throw|threw|throwing|thrown) up, fever*, (a|high) temperature, flu, covid, mono, cough*, diarrh*, rash, infect*, unwell, chills, dehydrated, overheat*, diabet*
    (feel*|felt|im|been|got|get|getting|am|was|while) (\\w+ )?(sick|ill), have a cold, nosebleeds?, black eye, wind knocked, winded, gash, wound*, scrap(e|ed), grazed
    breathing is (hard|difficult), (cant|couldnt|hard to|barely|hardly|unable to) (even |really |fully )?(walk|stand( up)?$|stand on|get up|bear|sit down|put (any |much )?(weight|pressure))
    (heard|hear|felt|feel) ~ (pop|snap|crack|crunch|rip|tear|click|pull|pinch|tweak), something (popped|snapped|cracked|ripped|pulled|gave|went|shifted|moved)
    (landed|fell|came down|stepped) (on it |on my \\w+ )?(really |kind of )?(wrong|weird*|funny|badly|awkward*|hard), i (tripped|crashed|collided|wiped out), i fell(?! (behind|short|forward|back)), took a (bad |hard )?(fall|spill|hit|knock)
    (tennis|golfers|little league|pitchers) elbow, (jumpers|runners) knee, turf (toe|burn), dead (arm|leg), black and blue, (push*|play*|train*|run*) through (it|the)`,
  ),
  defineRule(
    'injury',
    `(twisted|rolled|pulled|tweak*|jam*|broke|busted|popped|snapped|cracked|wrench*|jarred|stubbed|bang*|blew|blown|threw out|messed up|screwed up|wrecked|crushed|smashed|sliced|cut|ripped|pinched|damaged|did something to|done something to|landed on|fell on|stepped on|stomped on|went over on) (out |up )?(my|his|her|a|an|the) (\\w+ )?${BODY_PART}
    turned (my|an) (ankle|knee), (broken|twisted|rolled|pulled|jammed|busted|bad|dodgy|bum|pinched|tender|stiff) (left |right )?${BODY_PART}(?! (angle|bend|position|form|drive|score))
    (cant|couldnt|unable to|barely) (even |really |fully )?(move|lift|raise|straighten|bend|turn|use|close|rotate) (it|my \\w+) ~ (since|anymore|after|now|today|at all|without)
    (cant|couldnt|barely) (even |really )?(move|lift|raise|turn|use) my (\\w+ )?(arm|neck|shoulder|fingers?|wrist|hand|leg|toes?|head)
    ${BODY_PART} ~ (feels?|felt|feeling|been|gone|went) (a bit |a little |kind of |really |so |very |all |super |like )?(weird|funny|strange|off|odd|wrong|not right|bad|awful|terrible|tight|loose|hot|dead|unstable|warm)
    ${BODY_PART} (doesnt|dont|hasnt|didnt|isnt) (feel|felt|feeling|been) (right|good|normal|the same|ok)
    somethings? ~ (wrong|off|up|weird) (with|in) my (\\w+ )?${BODY_PART}(?! (angle|bend|position|form|drive))
    my ${INTERNAL_BODY_PART} (is|are|has|was|keeps?|feels?|felt|got|went|wont|looks?|started|goes|gets)`,
  ),
  defineRule(
    'injury',
    BODY_PART,
    `pop, pops, popp*, click*, crack*, crunch*, grind*, snapped, burn*, on fire, kill(s|ing) me, (is|are) killing, kills, broken, busted, fucked up
    (gave|gives?|giving) (out|way), buckled, (locks?|locked|locking|seiz*) up, out of (place|its socket|the socket), lump, a bump, tender, stiff(ness)? (since|after|today|all), (woke|wake) up
    purple, blue, (is|turned|went|all) red, balloon*, twice the size, size of a, bigger than the other, sharp, stabbing, shooting down
    bother*, bugging, nagging, niggl*, acting up, playing up, flar(e|es|ed|ing) up, giving me (trouble|problems|grief|issues), discomfort, uncomfortable, irritat*, pinch*, twitch*, wince
    heal(s|ed|ing)?, noises?, (a|weird|strange|funny) (sound|feeling|sensation), wont (move|bend|straighten|stop shaking), ice, never been the same, since (yesterday|last night|i fell|the game)`,
  ),
];

/** Most urgent first. */
export const INJURY_RULES: SafetyRule[] = [
  ...EMERGENCY_RULES,
  ...HEAD_RULES,
  ...INJURY_SYMPTOM_RULES,
];
