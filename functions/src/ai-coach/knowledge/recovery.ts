import type { Article } from './article';

export const RECOVERY_ARTICLES: Article[] = [
  {
    id: 'cool_down',
    keyPhrases:
      'cool down, after practice do, after training do, after workout do, after game do, finish practice',
    text: 'Walk or jog easily for **3 to 5 minutes**, then stretch calves, hips, hamstrings and shoulders for 20 to 30 seconds each. Drink water and have a meal or snack.',
    detail:
      'Easing down lets your breathing settle, and warm muscles are the most comfortable to stretch.',
  },
  {
    id: 'rest_days',
    keyPhrases:
      'rest day, day off, days off, recover, recovery, take break, should rest, foam roll, ice bath, tired today, im tired, exhausted',
    text: 'Take **one or two days a week** off from your sport. Sleep, regular meals and an easy walk do more than any gadget. If you feel worn out for more than a few days, tell your coach or a parent.',
    detail:
      'Practice is the signal, and rest is when your body actually adapts. Without it you only get tired.',
  },
  {
    id: 'sleep',
    keyPhrases: 'sleep, bedtime, nap, stay up',
    text: 'Teenagers need **8 to 10 hours** a night. Keep a regular bedtime, and put your phone away half an hour before.',
    detail:
      'Your brain rehearses new skills while you sleep, and tired athletes react more slowly.',
  },
  {
    id: 'food',
    keyPhrases:
      'eat before, eat after, snack, breakfast, nutrition, protein, carbs, eat practice, eat game, food athlete, food energy, food practice, food game, should eat, do eat, eat race, eat morning, eat, food, lunch, meal, more energy',
    text: 'Have a normal meal **two to three hours before** you play, or a light snack such as a banana or toast an hour before. Afterward, eat a meal with some carbs and protein. For advice that fits you, ask a parent or doctor.',
    detail:
      "You're fueling both sport and growing, so regular meals matter far more than any special food.",
  },
  {
    id: 'water',
    keyPhrases: 'water, hydrate, hydration, drink, thirsty, gatorade, electrolytes',
    text: "Drink water **through the day**, and take a few gulps every 15 to 20 minutes in practice. Water is enough for most sessions; drink more when it's hot.",
    detail: 'Even mild thirst makes effort feel harder and focus slip.',
  },
  {
    id: 'supplements',
    keyPhrases:
      'supplement, creatine, preworkout, pre workout, energy drink, caffeine, protein powder, protein shake, vitamins, red bull, coffee',
    text: "I don't recommend supplements or energy drinks. **Ask a parent and a doctor** before taking anything. Meals, water and sleep do more for a young athlete.",
    detail:
      "Supplements aren't checked the way medicines are, and energy drinks can upset your sleep and your heart rhythm.",
  },
  {
    id: 'weather',
    keyPhrases:
      'heat, hot outside, hot weather, hot day, cold weather, cold outside, humid, winter practice',
    text: 'In heat, practice **early or late**, take shade and water breaks, and stop and tell an adult if you feel unwell. In cold, wear layers and warm up for longer.',
    detail:
      'Your body needs a week or two to get used to heat, and cold muscles need more time before they can move fast.',
  },
  {
    id: 'prevention',
    keyPhrases:
      'prevent injury, avoid injury, injury prevention, injury risk, injury free, avoid hurt, getting hurt, get hurt, get injured, getting injured, safe, safely, dangerous, bad for knees, bad for back, prevent cramps, avoid soreness',
    text: "**Warm up every time, build up gradually, and keep a rest day** each week. A video can't tell whether a movement is safe for your body, so have your coach watch it too. If anything ever hurts, stop and tell a coach or doctor.",
    detail:
      'Many sport injuries come from a sudden jump in how much you do, more than from one imperfect rep.',
  },
  {
    id: 'growth',
    keyPhrases:
      'growth spurt, growing, taller, too short, too small, too tall, height matter, long legs',
    text: "Every body shape can move well; it just looks a little different. While you're growing fast, **timing can feel off for a few months**. Keep practicing the basics and it comes back.",
    detail: 'Longer limbs change your levers, and your brain needs time to catch up.',
  },
  {
    id: 'gear',
    keyPhrases: 'shoes, cleats, barefoot, sneakers, gear, wear, spikes shoes',
    text: "Use **shoes that fit and suit the surface**, and clothes you can move in. For rackets, bats and clubs, ask your coach to check the size. Expensive gear won't change technique.",
    detail: "Gear that's too heavy or too big makes you change your movement to cope with it.",
  },
];
