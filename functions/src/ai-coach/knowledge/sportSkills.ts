import type { Article } from './article';

export const SPORT_SKILL_ARTICLES: Article[] = [
  {
    id: 'accuracy',
    dependsOnTechnique: true,
    keyPhrases:
      'accuracy, accurate shot, more accurate, keep missing, miss, aim better, placement, hit target, more shots, throw strikes',
    text: "Start **close to a small target** and move back only after 7 out of 10. Use the same setup each time, keep your head still, and hold your finish. I can't see where the ball went, so keep your own count.",
    detail:
      'Accuracy is repeatability. The fewer things that change between reps, the fewer ways there are to miss.',
  },
  {
    id: 'consistency',
    dependsOnTechnique: true,
    keyPhrases: 'more consistent, consistency, inconsistent, same every time, repeatable',
    text: 'Use **the same short routine before every rep**, and work at about three-quarter speed until the reps look alike. Stop the set when they start to change.',
    detail:
      'A repeatable start makes a repeatable finish, and tired reps teach your body a second, messier version.',
  },
  {
    id: 'basketball_arc',
    dependsOnTechnique: true,
    keyPhrases:
      'arc, flat shot, shots short, shot short, airball, brick, three pointer, threes, shooting range, backspin',
    text: 'For arc and range, **use your legs and finish high**, as if reaching into the rim. Make five one-hand shots near the basket, then take a step back.',
    detail: "Short, flat shots usually mean the arm is doing the legs' job.",
  },
  {
    id: 'free_throws',
    keyPhrases: 'free throw routine, make free throws, foul shot, miss free throws',
    text: 'Keep **one routine**: same foot on the line, same dribbles, one breath, eyes on the rim. Practice in pairs of shots between other drills.',
    detail: 'In games you shoot two at a time while out of breath, so practice them that way.',
  },
  {
    id: 'ball_handling',
    keyPhrases:
      'dribble, dribbling, handles, ball handling, crossover, layup, first touch, juggling, ball control',
    text: 'Do **five minutes a day with each hand or foot**, knees bent and eyes up. Start slowly, then go fast enough that you sometimes lose the ball.',
    detail:
      'Lots of touches build feel, and keeping your eyes up is what makes it useful in a game.',
  },
  {
    id: 'passing',
    keyPhrases: 'passing, pass, catching, catch, fielding, bump, setting volleyball, receive',
    text: 'Use a wall or a partner for **50 passes a day**. Move your feet first, face your target, and watch the ball all the way in.',
    detail: 'Most bad passes and drops start with late feet, not bad hands.',
  },
  {
    id: 'defense',
    keyPhrases: 'defense, defend, defending, guarding, blocking, rebound, tackling, goalkeeper',
    text: "Stay **low, balanced and on the balls of your feet**, and watch your opponent's hips. Ask your coach for drills, especially for anything with contact.",
    detail: 'Heads and hands can fake. Hips show where someone is really going.',
  },
  {
    id: 'soccer_shot',
    dependsOnTechnique: true,
    keyPhrases:
      'over bar, over goal, sky ball, keep ball low, curve ball, bend ball, laces, penalty kick, free kick',
    text: 'Plant your foot **beside the ball, pointing at the target**. Point your toes down, strike through the middle with your laces, and land on your kicking foot.',
    detail:
      "A plant foot that's too far behind makes you hit the ball on the way up, which sends it high.",
  },
  {
    id: 'batting',
    dependsOnTechnique: true,
    keyPhrases:
      'strike out, striking out, pop up, ground balls, grounders, late swing, timing pitch, home run, bat speed, hitting slump',
    text: 'Start on a **tee: 3 rounds of 10**, aiming for line drives up the middle. Then use soft toss, and get your front foot down early.',
    detail: 'A tee removes timing, so you can fix the swing first and add timing back afterward.',
  },
  {
    id: 'pitch_count',
    keyPhrases: 'pitch count, many pitches, curveball, slider, many throws, arm care, long toss',
    text: "**Follow your league's pitch limits and rest days**, and let your coach choose when to add new pitches. Warm up before throwing, and stop when your arm feels tired.",
    detail: 'Throwing while tired is one of the main risks to a young arm.',
  },
  {
    id: 'serving',
    dependsOnTechnique: true,
    keyPhrases:
      'toss, double fault, serve net, serve out, serve long, second serve, float serve, jump serve',
    text: 'Most serve misses start with the toss. **Toss 10 times without hitting**, and let the ball land on the same spot just in front of you. Then reach up to hit.',
    detail: 'When the toss moves, your whole body has to chase it, and no two serves are alike.',
  },
  {
    id: 'spiking',
    dependsOnTechnique: true,
    keyPhrases: 'spike approach, my approach, hit net, spike timing, more kills, spike out',
    text: 'Practice the approach without a ball: **slow, then quick-quick**, both arms back, and jump up rather than forward. Keep the ball in front of your hitting shoulder.',
    detail:
      'Leaving late and fast is easier to time than leaving early and waiting under the ball.',
  },
  {
    id: 'racket_spin',
    keyPhrases: 'topspin, backhand, volley, drop shot, rally, spin more',
    text: 'Turn your shoulders early, **swing from low to high**, and meet the ball in front of you. Count how many you can hit in a row at an easy pace before adding speed.',
    detail:
      'Early preparation gives you time, and a low-to-high path brings the ball down into the court.',
  },
  {
    id: 'golf_contact',
    dependsOnTechnique: true,
    keyPhrases:
      'slice, hook, shank, topping ball, chunk, putting green, putt, chip shot, my driver',
    text: "Hit **half swings with a short iron** until contact is clean, holding your finish for three seconds. Have your coach check your grip and aim; I can't see the club.",
    detail: "The clubface decides most of the direction, and it's easier to feel in a short swing.",
  },
  {
    id: 'running_pace',
    keyPhrases:
      'pace, pacing, mile time, 5k, long distance, cross country, negative split, heel strike, forefoot, foot strike',
    text: "Run **most of your miles at a talking pace**, with short, quick steps that land under you. In a race, start a little slower than you want to. There's no single right part of the foot to land on.",
    detail: 'Starting too fast costs more time at the end than it gains at the start.',
  },
  {
    id: 'first_push_up',
    keyPhrases: 'cant do push up, first push up, more push ups, knee push ups, pull ups',
    text: "Put your hands on **a bench or a wall** and do 3 sets of 8 with a straight body. When that's easy, move to a lower surface.",
    detail: 'Raised hands keep the same shape as a full push-up with less load.',
  },
  {
    id: 'squat_stance',
    keyPhrases:
      'stance, wide stand, wide feet, feet apart, toes out, toes point, foot position, feet point',
    text: 'Start with your feet **about shoulder width apart**, toes turned out a little, and weight across the whole foot. Then adjust until you feel steady.',
    detail: 'Hips are built differently, so the best stance varies from person to person.',
  },
  {
    id: 'knees_over_toes',
    keyPhrases: 'knees past toes, knees over toes, knee go past, knees front toes',
    text: "**It's fine for knees to travel past the toes** if your heels stay down and it feels comfortable. Keep them pointing the same way as your toes.",
    detail:
      "People with long legs can't go deep without it. Blocking it just makes the chest tip forward.",
  },
  {
    id: 'heel_lift',
    keyPhrases:
      'heels lift, heels come, heels off, heels up, heels down, heels ground, heels floor, heels stay, heels flat, heels rise, ankle mobility',
    text: "I can't see heel lift from the joints I track. If your heels rise, **widen your stance a little** and do 10 knee-to-wall ankle rocks on each side first.",
    detail: 'Heels usually lift when the ankles run out of bend.',
  },
  {
    id: 'turns',
    keyPhrases: 'pirouette, spotting, turns dance, choreography, kata, memorize routine',
    text: 'Break it into **short pieces and practice each slowly**, holding the end position for two seconds. In turns, fix your eyes on one spot and bring your head around last.',
    detail:
      "If you can stop in balance at any point, you control the movement; speed can hide that you don't.",
  },
  {
    id: 'muscles_worked',
    keyPhrases: 'muscles work, muscles use, muscles does, which muscles, what muscles, should feel',
    text: 'Squats, lunges and jumps use your **thighs and glutes**. Push-ups use your chest, shoulders and arms, and planks your core. Throws, swings and kicks chain all of them, starting from the legs.',
    detail:
      'You should feel effort in muscles, never pain in a joint. If you do, stop and tell a coach.',
  },
];
