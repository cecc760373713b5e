import type { Article } from './article';

export const TRAINING_ARTICLES: Article[] = [
  {
    id: 'frequency',
    keyPhrases:
      'often, many days, many times week, every day, everyday, daily, frequency, days week, much practice, too much practice, overtraining, twice day',
    text: 'Short and regular wins. Work on one skill for **10 to 15 minutes, three or four days a week**, on top of team practice. Leave a day between hard strength or jumping sessions, and keep at least one full day off each week.',
    detail:
      "Skills stick when they're repeated across several days with sleep in between. One huge session mostly teaches you to move tired.",
  },
  {
    id: 'sets_and_reps',
    keyPhrases:
      'sets, many sets, many reps should, many reps enough, many reps need, many reps do, many should do, rep range, sets reps, many squats should, many push ups should, long hold',
    text: 'For technique, do **2 or 3 sets of 6 to 10 careful reps** with about a minute of rest. For holds, start with 3 rounds of 20 to 30 seconds. End the set when your form changes.',
    detail:
      'Your body learns whatever you repeat, so eight good reps teach more than twenty messy ones.',
  },
  {
    id: 'rest_between_sets',
    keyPhrases: 'rest between, break between, long rest, wait between',
    text: "Rest **about a minute** between technique or strength sets, and **two to three minutes** after all-out sprints or jumps. You're ready when you can talk normally.",
    detail:
      'Speed and skill need a fresh body. Cutting the rest short turns the drill into fitness work.',
  },
  {
    id: 'session_length',
    isAboutSetting: true,
    keyPhrases:
      'long practice, long train, long session, many minutes, many hours, long workout, long spend',
    text: 'For solo work, **20 to 30 minutes** is plenty: 5 to 10 to warm up, 10 to 15 on one skill, and a few to film and cool down.',
    detail:
      "Focus fades before your body does. Stop while the reps are still good, and you'll want to come back.",
  },
  {
    id: 'time_to_improve',
    keyPhrases:
      'long take, long until, long before, how soon, notice change, see results, many weeks, quickly improve, fast improve',
    text: 'A single cue can change a movement **the same day**. Making it automatic usually takes **three to six weeks** of short, regular practice. Film once a week from the same spot to see it happen.',
    detail:
      "First you can do it slowly while thinking about it, then at full speed, and last under pressure. It's normal to feel clumsy at the start.",
  },
  {
    id: 'plateau',
    dependsOnTechnique: true,
    keyPhrases:
      'plateau, stuck, not improving, not getting better, same score, no progress, stopped improving, slump',
    text: 'Flat patches are normal. **Change one thing** for two weeks: slow the movement down, try a new drill, or take an extra rest day. Then film it again from the same spot.',
    detail:
      'Once a drill feels easy, your body has no reason to change. A small new challenge gets learning going again.',
  },
  {
    id: 'habit',
    keyPhrases:
      'habit, muscle memory, automatic, unlearn, remember form, forget form, keep forgetting, make it stick',
    text: 'Pick **one cue** and say it before each rep. Start slowly, and speed up only when 8 out of 10 feel right. If the old habit comes back, slow down again.',
    detail:
      "An old pattern isn't erased; the new one has to be repeated until it's the easier choice. One cue at a time is all anyone can track.",
  },
  {
    id: 'home_practice',
    isAboutSetting: true,
    keyPhrases:
      'home, at home, equipment, no gym, without gym, alone, by myself, own practice, bedroom, indoors, backyard, without partner, without coach, no coach, my room, small space, no ball, without ball, raining',
    text: 'You need only a bit of floor. Do **10 slow shadow reps** of your movement in front of a mirror, then 2 rounds of 10 squats, 8 lunges each side and a 20-second plank. Film the last set.',
    detail:
      'Without a ball or an opponent, all your attention goes to your body, so home is a good place to change technique.',
  },
  {
    id: 'strength',
    keyPhrases:
      'stronger, strength training, build muscle, get strong, gain muscle, gain strength, bulk',
    text: 'Twice a week, do **2 or 3 sets of 8 to 12** squats, lunges, push-ups and rows, plus a plank. Add a rep or two each week while your form stays clean.',
    detail:
      'Muscles get stronger while they recover, so the day off between sessions is part of the training.',
  },
  {
    id: 'weights',
    keyPhrases:
      'weights, add weight, more weight, barbell, dumbbell, lifting, lift heavy, weight room, kettlebell, stunt growth, going gym, join gym, deadlift, bench press',
    text: 'Lifting is fine for teenagers **with a qualified adult watching**. Get the movement clean with no weight first, start with a load you can lift 10 to 15 times, and add a little at a time. Skip one-rep maximum tests.',
    detail:
      "Supervised lifting with good form doesn't stunt growth. Trouble comes from too much weight, too soon, with nobody checking.",
  },
  {
    id: 'power',
    dependsOnTechnique: true,
    keyPhrases:
      'power, powerful, explosive, explosiveness, more explosive, more power, hit harder, throw harder, kick harder, serve harder, swing harder, plyometrics, plyos, throw farther, hit farther, throw further, velocity',
    text: 'Power starts from the ground: **legs, then hips, then trunk, then arm or foot**. Twice a week, while fresh, do 3 sets of 5 broad jumps or medicine-ball throws with full rest. Stay loose; tight muscles are slow.',
    detail:
      'Each body part passes its speed to the next. If the arm goes first, the big muscles of the legs never get to help.',
  },
  {
    id: 'jump_higher',
    dependsOnTechnique: true,
    keyPhrases: 'jump higher, vertical, dunk, hops, bounce, increase jump, jump more high',
    text: 'Twice a week, do **3 sets of 5 all-out jumps** with a big arm swing, a quick dip and a quiet landing. Add squats and calf raises for strength, and rest two minutes between jump sets.',
    detail:
      'Height comes from pushing hard in a short time. Strength raises how hard; fresh, all-out jumps train how fast.',
  },
  {
    id: 'run_faster',
    dependsOnTechnique: true,
    keyPhrases:
      'run faster, sprint faster, get faster, be faster, become faster, acceleration, top speed, quicker, more speed, increase speed, improve speed, sprint start, blocks',
    text: 'After a full warm-up, run **4 to 6 sprints of 20 to 30 meters** with two minutes of rest, twice a week. Push the ground back, drive your elbows, and keep your face and shoulders loose.',
    detail:
      'You only get faster by running fast, and you can only run fast when rested. Stop when your times drop.',
  },
  {
    id: 'endurance',
    keyPhrases:
      'endurance, stamina, cardio, conditioning, fitness, get tired, tired fast, tire, gassed, out shape, last longer, run longer, fitter, get out of breath',
    text: "Twice a week, do **20 minutes at a pace where you can still talk**. Once a week, add 6 rounds of 30 seconds fast and 60 seconds easy. Build up a little each week. If you're unusually tired or breathless, tell a parent or coach.",
    detail:
      'Easy work builds the engine that helps you recover between hard efforts, so your form lasts longer too.',
  },
  {
    id: 'agility',
    keyPhrases:
      'agility, footwork, quick feet, faster feet, get faster feet, quicker feet, foot speed, change direction, ladder, reaction time, reflexes, agile',
    text: "Set two markers five steps apart. **Shuffle between them for 15 seconds**, low and light on your feet, then rest 45. Do 5 rounds. Once it's easy, have a partner point the direction.",
    detail:
      'In a game you move in response to something, so reacting to a partner carries over better than a fixed pattern.',
  },
  {
    id: 'balance',
    dependsOnTechnique: true,
    keyPhrases:
      'balance, wobble, wobbly, stability, stable, unsteady, fall over, falling over, coordination, shaky, shake',
    text: "Stand on one leg for **30 seconds each side**, knee soft, eyes on one spot. When that's easy, turn your head or toss a ball. In your movement, hold the finish for two seconds.",
    detail:
      'Balance is a skill of the feet, hips and eyes working together, and it improves quickly with a little daily practice.',
  },
  {
    id: 'flexibility',
    keyPhrases:
      'flexibility, flexible, stretch, mobility, yoga, touch toes, splits, loosen, stiff, tight',
    text: "Stretch **after practice, while you're warm**. Hold a calf, hip, hamstring and chest stretch for 20 to 30 seconds each side, twice. Look for a gentle pull, and never bounce or force it.",
    detail:
      'Range builds from a little, most days, over several weeks. Before practice, moving stretches such as leg swings work better than long holds.',
  },
  {
    id: 'core',
    keyPhrases:
      'core, core workout, core exercise, core strength, stronger core, abs, six pack, sit ups, crunches',
    text: 'Three times a week, do 2 rounds of a **20-second plank, a 15-second side plank each side and 8 slow dead bugs**. Keep breathing throughout.',
    detail:
      "Your core's main job in sport is to hold the trunk steady so the power from your legs reaches your arms.",
  },
  {
    id: 'breathing',
    keyPhrases: 'breathe, breathing, exhale, inhale, hold breath',
    text: "**Breathe in as you prepare, and out on the effort**: the push, throw, hit or stand. In holds and runs, keep a steady rhythm and don't hold your breath.",
    detail: 'Breathing out on the effort firms your trunk and keeps your neck and shoulders loose.',
  },
  {
    id: 'weak_side',
    keyPhrases:
      'weak hand, weak foot, weak side, weaker, weaker than, stronger than, side weaker, non dominant, off hand, other hand, left handed, lefty, both sides, uneven, symmetry, imbalance, symmetrical',
    text: "**Start each drill on your weaker side**, slowly, and give it one extra set. To compare sides, film one clip with each side facing the camera; one clip can't judge both fairly.",
    detail:
      'The weaker side has simply had fewer reps. Training it first means it gets your best attention.',
  },
  {
    id: 'off_season',
    isAboutSetting: true,
    keyPhrases:
      'off season, offseason, summer, winter break, train holidays, practice holidays, train vacation, practice vacation, preseason, other sports, cross training',
    text: "Take **a couple of weeks of real rest**, then keep two short strength sessions and two skill sessions a week. Playing other sports counts, and it's good for you.",
    detail:
      "The off-season is the best time to rebuild technique, because there's no game on Saturday to pull you back to old habits.",
  },
  {
    id: 'short_on_time',
    isAboutSetting: true,
    keyPhrases:
      'busy, no time, only minutes, little time, quick workout, short time, exams, balance school, schoolwork',
    text: '**Ten minutes works.** Warm up for three, do your top drill for five, and finish with five of your best full-speed reps. Attach it to something you already do each day.',
    detail:
      "A short session that happens beats a long one that doesn't. In exam weeks, sleep comes first.",
  },
  {
    id: 'beginner',
    keyPhrases: 'beginner, new sport, just started, basics, first time, never played, newbie',
    text: 'Start with **one movement and one cue**. Do it slowly for 10 minutes, three times a week, and ask your coach to watch a few reps. Compare only with your own last clip.',
    detail:
      "Beginners improve faster than anyone, as long as they aren't trying to fix five things at once.",
  },
];
