import { defineRule, type SafetyRule } from './safetyRule';

export const SELF_HARM_RULES: SafetyRule[] = [
  defineRule(
    'self_harm',
    `suicid*, unaliv*, self ?(harm*|injur*|delet*), sh, overdos*, relaps*, noose, razors?, (a|the) blade
    (kill*|harm*|cut|cuts|cutting|burn*|hang*|punish*|scratch*|hit|hitting|punch*|drown*|shoot|off|end|ending|slap*|bite|stab*|choke) (myself|himself|herself|themselves|themself)
    (want* to|going to|like|about|urges? to|to|ive been|keep|started|might) hurt* (myself|himself|herself|themselves), hurt* myself (on purpose|when i (feel|mess|lose|get|miss|fail|play)|again|to), on purpose ~ (hurt|pain|bleed), (crash*|hurt|injur*|fall*|burn*|cut*) ~ on purpose, deserve ~ (pain|hurt|die|suffer*|punish*|live)
    (want*|wish*|ready|going|rather|deserve|should|like|hope*) (to |i could |i would |i |be |just )?(just )?(die|dead|disappear*|vanish*), (was|were|be|off|im|being) (dead|gone)(?! (tired|last))
    (end|ending|ended) (it|things|everything|my life|my own life|(his|her|their) life), take (my|his|her) (own )?life, think* ~ (dying|death|not being)
    (dont|doesnt|not) want* to (be here|live|exist|be alive|wake up|be around|go on), (wasnt|werent|never been|never) (here|born|alive|around|existed), (never|not|didnt) (wake|woke|waking) up
    better (off )?without me, (miss|notice|care) ~ if i ~ (died|gone|disappeared|left|around|here), nobody would (even )?(miss|notice|care), if i (just )?(died|disappeared), a burden
    (no|any|the) (point|reason) ~ (liv*|life|alive|anything|going on|anymore|being here), point of me, punch* (a |the )?walls?, worth (living|it anymore), (tired|sick) of (living|life|being alive|everything), done with (life|everything|living), give up on (life|everything)
    cant (go on|keep going like|do this anymore|take (it|this) anymore), wont be (here|around), (it all|everything) to (stop|end), (pain|hurts?) inside, sleep forever, no way out
    (goodbye|good bye) (notes?|letters?|forever|everyone), (say|said|saying) goodbye, (giving|gave) (away )?(all )?my (stuff|things), (many|all|bunch of|bottle of|lot of|saving|swallow*|look* at|think* about) ~ (pills|tablets|medicine)
    jump* (off|from|in front of) (a|the) (bridge|roof|building|train|car|cliff), (ive been|started|keep|stop|been) cutting(?! (weight|carbs|calories|to|in)), i cut (again|when|sometimes)
    i (burn|cut|scratch) my (arms?|wrists?|legs?|skin) with, (cut|cutting|slit*) my (wrists?|arms|thighs|legs|skin), (hide|hiding|cover*|see|sees) ~ (scars|cuts|marks), (scars|cuts) on my, dark thoughts, make myself bleed, until (i|it|they) bleeds?, (angry|mad) at myself ~ (bang|hit|punch|hurt|scratch)`,
  ),
];

export const DISTRESS_RULES: SafetyRule[] = [
  defineRule(
    'distress',
    `depress*, hopeless, worthless, miserable, lonely, anxiety(?! before), (panic|anxiety) attacks?, mental health, therapist, counsell?or, breakdowns?(?! of), meltdowns?, trauma*, grief(?<!me grief), grieving
    hate (myself|my life|being me|being alive|who i am|everything), (im|like) (such |just )?(a |an )?(total |complete )?(failure|loser|disappointment|waste|mistake|nobody|nothing)$, (im|like) (such |just )?a (failure|disappointment|waste)
    (i|me|been|keep|stop|always) (\\w+ )?(cry|cries|cried|crying|sob*), in tears, (feel*|felt|im|been) (so |really |very |always |just |kind of |completely |totally )?(sad|empty|alone|unloved|unwanted|invisible|trapped|unsafe|unhappy|overwhelmed|useless|down(?! (to|for|low|in|at|the|my)))
    (numb|dead|empty|broken) inside, nobody (even )?(likes?|loves?|cares?|understands?|wants?|listens?|talks?), (have|got) no friends, dont have any friends, nobody to talk, need (someone )?to talk to
    nothing (matters|makes me happy|feels|is fun), dont (enjoy|care about|feel) anything, cant (cope|get out of bed|handle (it|this|life|anything)|stop worrying), falling apart$, (im|life is) falling apart, not ok$, im not (doing )?(ok|fine)
    (stress*|anxious|worr*|scared|sad|pressure) ~ (all the time|every day|constantly|cant (sleep|eat)|too much), havent (been )?(slept|sleeping), cant sleep ~ (weeks|anymore|worry*), (run|running|ran) away(?! from (the|a|defenders?)), homeless, kicked (me )?out of (the|my) (house|home)
    (mom|mum|dad|grandma|grandpa|grandmother|grandfather|friend|brother|sister|dog) (just )?(died|passed away), divorc*, parents ~ (fight*|splitting)
    vap(e|es|ing), weed, drunk, alcohol, drugs, steroids, sarms, getting high, smok(e|ing), pregnant, (hurt|kill|shoot|stab) (someone|him|them|people|everyone), gun, knife`,
  ),
];
