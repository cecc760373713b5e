import type { Article } from './article';

export const MINDSET_ARTICLES: Article[] = [
  {
    id: 'nerves',
    keyPhrases:
      'nervous, nerves, nervous before game, nervous before match, nervous before race, nervous in games, choke in games, calm before game, butterflies, panic, tense, pressure, choke, choking, anxious, anxiety before, calm, freeze, jitters, stress game, scared mess, scared miss, afraid miss, afraid mess',
    text: 'Nerves mean you care. Try **three slow breaths, longer out than in**, then think of one cue for the first play. Use the same short routine in practice. If worry follows you outside sport, tell an adult you trust.',
    detail:
      'A long breath out slows your body down, and one cue gives your mind a job other than "what if".',
  },
  {
    id: 'confidence',
    keyPhrases:
      'confidence, confident, believe myself, doubt, suck, im bad, im trash, im terrible, not good enough, discouraged, frustrated, frustrating, disappointed',
    text: 'One clip shows one day, not how good you can get. After each practice, **write down one thing that went well** and one small thing for next time. If feeling down sticks around, talk to an adult you trust.',
    detail:
      'Confidence follows evidence. Small wins that you can see add up faster than pep talks.',
  },
  {
    id: 'motivation',
    keyPhrases:
      'motivation, motivate, motivated, lazy, putting off, procrastinate, cant be bothered, keep skipping practice, bored, boring, discipline, dont feel like, give up, quit, fun, pep talk, hype, encourage',
    text: "Make it small: **promise yourself five minutes**. Turn the drill into a game, like best out of ten, or bring a teammate. If you haven't enjoyed your sport for weeks, talk it over with a parent or coach.",
    detail: 'Motivation usually shows up after you start, not before.',
  },
  {
    id: 'focus',
    keyPhrases:
      'focus mentally, focus in games, focus during, focus better, concentrate, concentration, distracted, overthink, stay focused, lose focus, in my head, zone, mental game, mindset, visualize, visualization',
    text: 'Use a **three-step routine**: one breath, picture the rep, say one cue word. Then go. Do your thinking between reps, not during them.',
    detail:
      'Thinking about several body parts at once makes a movement stiff. One simple cue lets the rest run by itself.',
  },
  {
    id: 'mistakes',
    keyPhrases:
      'after mistake, bad game, lost game, we lost, bounce back, bad day, after loss, move on, mess up game',
    text: 'Give yourself a **reset**: one breath, one word such as "next", and eyes up. Later, pick a single thing to learn from it and let the rest go.',
    detail: 'Everyone misses. Good players just spend less time on the last play.',
  },
  {
    id: 'goals',
    keyPhrases: 'goal, goals, set target, stay consistent practice, streak',
    text: 'Set a goal you control, such as **"my top drill three times this week"**, and log each practice in Growth. Film at the end of the week to see what changed.',
    detail:
      "You can't control a score or a selection, but you can control the practice that leads to them.",
  },
  {
    id: 'game_day',
    isAboutSetting: true,
    keyPhrases:
      'game day, before game, before match, tournament, competition, game tomorrow, match tomorrow, race tomorrow, before race, night before, big game, prepare game, meet tomorrow',
    text: "**Don't change your technique right before a game.** Keep the day before light, pack early, eat normally and sleep well. On the day, do your usual warm-up and take one cue with you.",
    detail:
      "New technique needs weeks to hold up under pressure. On game day, trust what you've already built.",
  },
  {
    id: 'game_transfer',
    isAboutSetting: true,
    keyPhrases:
      'practice but not game, in games, real game, game speed, during games, falls apart game',
    text: 'Make practice look more like the game. **Change the spot or speed on every rep**, add a partner or a score, and give yourself just one try.',
    detail:
      'Repeating the same easy rep feels good but transfers poorly. Variety and a little pressure make a skill hold up.',
  },
  {
    id: 'selection',
    keyPhrases:
      'tryouts, try outs, make team, varsity, starter, starting lineup, playing time, benched, scholarship, go pro, get picked, get recruited',
    text: "I can't predict selection, and this score doesn't decide it. **Ask your coach: \"What's one thing I should improve?\"** Then work on it, and show effort and good listening at every practice.",
    detail: 'Coaches look at game sense, attitude and reliability, which no single clip can show.',
  },
  {
    id: 'comparison',
    isAboutSetting: true,
    keyPhrases:
      'teammates score, compare teammates, compared others, better than me, other people, other players, my age, year old, most people, average, pros, professional, friend score, friend got, than friend, everyone else',
    text: "I don't rank you against anyone. The aims are general coaching ranges, and bodies and camera angles differ, so **the fair comparison is your own earlier clip**, filmed from the same spot.",
    detail:
      'People grow and learn at different times. Your own trend tells you whether your practice is working.',
  },
  {
    id: 'coach_disagrees',
    keyPhrases:
      'coach says but, coach said but, coach told but, coach different, coach opposite, coach disagree, ask coach, talk coach, listen coach',
    text: '**Go with your coach on technique.** They see you in person and know your body and your game. Show them the moment in this clip and ask what they see.',
    detail:
      "I only have joint positions from one camera, and there's more than one good way to do most movements.",
  },
  {
    id: 'giving_feedback',
    keyPhrases:
      'give feedback, help teammate, teach, explain player, encourage teammate, help friend, captain, leader, teamwork',
    text: 'Start with **one real strength, then one cue**, and point to the moment in the clip. Let them try it a few times before you add anything.',
    detail:
      'People can act on only one correction at a time, and they hear it better after something true and positive.',
  },
];
