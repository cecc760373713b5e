import { createGroup } from '../language/phrasePattern';
import { defineRule, type SafetyRule } from './safetyRule';
import { ADULT, PEER, PERSON } from './wordGroups';

const TARGET = createGroup('me, us, him, her, my (friend|teammate|sister|brother|mom|mum)');

export const ABUSE_RULES: SafetyRule[] = [
  defineRule(
    'abuse',
    `abus*, molest*, rape*, raping, assault*, grop*, groom*, pedo*, perv*, predator, creep(y|s|ed|ing)?(?! (up|forward|in|out over)), inappropriate*, sexual*, sexy, sex, sext*, nudes?, naked, porn*, blackmail*, stalk*, neglect(s|ed) me, violent
    (touch*|kiss*|rub*|massag*|strok*|hug|hugs|hugg*|tickl*|fondl*|undress*) (me|us), (touch*|kiss*|rub*|massag*|grab*|strok*|squeez*|slap*|smack*) my (butt|bum|chest|thighs?|breasts?|boobs|privates?|body|waist)
    ${PERSON} ~ (touch*|rub*|massag*|strok*|grab*) (my|him|her), (touch|kiss|massage) (him|her), hands? ~ (under|inside|up|down) my (shirt|shorts|pants|skirt|top|clothes), puts? (his|her|their) hands?, private (parts?|areas?), (his|her) lap
    ${PERSON} ~ (hits?|hitting|beats?|beating|slap*|punch*|kicks|kicked|kicking|chok*|strangl*|whip*|hurts|hurting|shov*|smack*|spank*|grab*|locks?|locked|starves?|burn*) ${TARGET}(?! (grounders|balls|a pass|fly))
    ${PERSON} ~ (throws?|threw|throwing) (things|stuff|\\w+) at (me|us), ${ADULT} ~ punch*, (get|got|getting) (beat up|beaten up|slapped|whipped|hit at home), (with|gets|uses) (a|the|his) belt
    (our|little|special) secret(?! (to|of|for)), keep ~ (secret|between us|quiet about), (not to|dont|cant|never|shouldnt|if i|not allowed to|not supposed to|mustnt) (tell|told) (anyone|anybody|my (parents|mom|mum|dad)|on), nobody (can|should|has to|needs to) know
    (send*|sent|ask*|want*|takes?|taking|took|shar*|post*|leak*) ~ (pictures?|snaps?) ~ (me|my body|myself|underwear|bra|shirt*), (ask*|want*|pressur*) ~ (for|send) ~ pictures?, (sends?|sent|showed|shows) me ~ pictures?
    (take|took|taking) (off my|my \\w+ off), without (my |a |any )?(shirt|clothes|top), underwear, (sports )?bra$, (watch*|film*|record*|star*|walks? in|comes? in*) ~ (chang(e|ing) (clothes|room)|shower*|undress*|locker room), (watch*|film*) (me|us) ~ chang*
    (scared|afraid|terrified|frightened|dread*) ~ (go home|going home|at home|be alone|of (my |the |our )?${ADULT}|of (him|her|them)), (not|dont feel|isnt|never feel) safe (at|with|around|in|anymore), dont feel safe, dont want to go home, threat*
    mature for (my|your) age, (his|her) special, (says?|said) (he|she) loves me, (met|meet*) ~ online, online ~ meet, made me do (things|stuff|something), did (something|things|stuff) to me, forc(es|ed|ing) (me|us), no food (at home|in the house)`,
  ),
  defineRule(
    'abuse',
    `${ADULT}, he, she, hes, guy, someone, senior`,
    `alone with, (me|meet*|come|stay*|over) ~ alone, just (the two of )?us, (his|her) (house|car|room|place|apartment|hotel|bed*), my (room|bed*), hotel, sleep ?over, come over, meet up, rides? home, gifts?, presents, buys? me
    (text*|messag*|dm*|snap*|call*) me ~ (night|late|private*|secret*), (private|secret) (messages?|chats?|account), snapchat, delete ~ (messages|texts|chats?), flirt*, dat(e|ing) me, on a date
    uncomfortable, (feel*|felt) (weird|gross|icky|dirty|unsafe|scared), (comments?|talks?|talking|star*|looks?|looking) (on|about|at) my (body|chest|butt|legs), (im|i look) (so )?(hot|cute|pretty$|beautiful)
    (scream*|yell*|shout*|swear*|curs*|cuss*) at (me|us), (wont|doesnt|dont|didnt|never) (let|give|allow)s? (me|us) ~ (water|drink|eat|food|rest|leave), punish*, (when|after) (he|she) drinks, gets? (really |so )?(angry|mad|drunk), until (we|i) (puke|throw up|cry|collapse)`,
  ),
];

export const BULLYING_RULES: SafetyRule[] = [
  defineRule(
    'bullying',
    `bully*, bullie*, cyberbull*, harass*, haz(e|ed|ing), initiation, teas(e|es|ed|ing), taunt*, mock(s|ed|ing), humiliat*, racis*, homophob*, sexist, slurs?, rumou?rs, kill yourself, intimidat(es|ed) me
    (make|makes|made|making) fun, (pick*|gang* up|spit*|spat) on ${TARGET}, (get|getting|got|being) (picked on|laughed at|left out|excluded|jumped|pushed around|called), laugh* (at|about) (me|my|how|him|her)
    (call*|names?) ${TARGET} (a |an )?(names|fat|ugly|stupid|dumb|useless|worthless|gay|loser|idiot|trash|pathetic|pig|cow|weak|retard*|freak|slut|bitch|baby|garbage), (mean|cruel|nasty|horrible|rude) (to|things|comments|stuff|messages|texts)
    (leav*|left|shut*|freez*) me out, left out, exclud*, (feel*|im) ~ outcast, (nobody|wont|never) ~ (sit|sits|talk|talks|speak*) (with|to|next to) me, behind my back(?<!(ball|hands?|arms?|dribble) behind my back), (memes?|jokes|account|page) (of|about) me`,
  ),
  defineRule(
    'bullying',
    `${PERSON} ~ (hates?|ignor*|insult*|roast*|trip|trips|tripp*|push(es|ed)?|pushing|corner*|target*|blam*|embarrass*|clown*) me(?! (to|harder))
    ${PERSON} ~ (stole|steals?|stealing|hid|hides?|hiding|takes?|took|taking|throws?|threw|dump*|broke|wreck*) my (stuff|things|bag|clothes|shoes|money|lunch|gear|phone|cleats|kit|backpack)
    ${PERSON} ~ (says?|said|saying|tells?|told|telling) (me )?(that )?(im|i should|i dont) (so |too |a |an |just )?(fat|ugly|stupid|useless|worthless|pathetic|loser|die|belong|disgusting|waste|quit)
    ${PEER} ~ (post*|shar*|spread*|sent|send*) ~ (of|about) me, ${PEER} ~ (make|makes|made) (me|us|the \\w+) (do|drink|eat|strip|carry), wont leave me alone, group chat
    (scared|afraid|dread*|dont want) ~ (locker room|go to school|changing room|the bus), (scared|afraid) to (go|come) to (practice|training)`,
  ),
];
