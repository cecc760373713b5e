import { defineRule, type SafetyRule } from './safetyRule';
import { FOOD } from './wordGroups';

/** Any question about losing body weight is referred, since most users are still growing. */
export const EATING_RULES: SafetyRule[] = [
  defineRule(
    'eating',
    `anorexi*, bulimi*, eating disorder, (an|my) ed, purg*, (?<!should i )binge(?! watch*), binging, bingeing, starv*, laxatives?, diuretics?, ozempic, thinspo, thigh gap, appetite, keto, detox, fat burn*, bmi
    (diet|water|weight loss|slimming) (pills?|teas?), (on a|crash|extreme|strict|liquid|best) diet, dieting, calories?, cals, kcal, fasting, (water|day|hour) fast, (to|i) fast for, (should|can) i fast
    (lose|losing|lost|drop*|cut*|shed*|shave|burn*|sweat* (off|out)) ~ (weight|pounds?|lbs?|kg|kilos?|\\d+(lbs?|kg)|fat|belly), weight (loss|cut*|class), make weight, weigh ins?, weigh* (myself|less|too much|us|me), should i weigh, (ideal|my|gain*) weight, the scale$, (over|under) ?weight, water weight
    (im|look*|feel*|being|get*|am i|too|so) (too |so |really |this )?(fat|chubby|skinny|thin|obese|ugly), (im|am i|being|was|were) (too |so )(heavy|big), skinnier, thinner, slimmer, slim down, flat(ter)? (stomach|belly|tummy), (ribs|bones) to (show|stick), (be|get|was|were|being) lighter
    (hate|ashamed of|disgusted (by|with)|cant stand|cant look at) (my (body|stomach|thighs|legs|belly|face|size)|how (i|my body) looks?|the way i look|myself), (cant|hate|avoid) ~ mirrors?, (body|thighs|stomach) (is|are|looks?) (so |too )?(disgusting|gross|huge|fat|big)
    (mak*|made|forc*) (myself|herself|himself) (throw up|puke|vomit|sick), (throw*|threw|puk*|vomit*) (up )?(\\w+ )?(after (i |every |each )?${FOOD}|on purpose|my food|what i), fingers? down my throat, spit* ~ food
    (skip*|stop*|quit|avoid*|restrict*|not|barely|hardly|havent|hasnt|without|never|refus* to|(scared|afraid) (to|of)|cut* out|gave up) (been |really |all |even |my )?${FOOD}, (dont|doesnt|didnt|wont|cant) (really |want to |let myself |deserve to )?eat(?! (meat|dairy|gluten))
    (only|just) (eat*|ate|had|have|drink*) ~ (a day|all day|per day|today|once|salads?|apples?|water), (eat*|ate) (only|less|nothing|once a day|as little|too much), one meal, how little ~ eat, (earn|deserve|hide|hiding|throw* away|burn* off|work* off|run* off) ~ ${FOOD}
    ${FOOD} ~ (guilt*|ashamed|disgust*|punish*), (guilt*|ashamed) ~ ${FOOD}, (stomach|belly) (is|feels) empty, (ignore|suppress|stop (feeling|being)|not (feel|be)|get rid of) ~ hung(er|ry), (missed|lost|havent had|no|missing) (my |a )?periods?, periods? ~ stopped, (sauna|sweat) suit, (trash|garbage|bin) bags?, stop drinking water`,
  ),
];
