import type { Article } from './article';

export const ANALYSIS_HELP_ARTICLES: Article[] = [
  {
    id: 'how_scoring_works',
    keyPhrases:
      'score calculated, score work, scoring work, score based, calculate, score mean, scoring system, come up score, decide score',
    text: 'Each checkpoint, such as depth or body line, is measured and compared with an aim range. **Inside the range scores high, and points fade the further outside it is.** The important checkpoints count for more.',
    detail:
      "Checkpoints that the camera couldn't see are left out, so they neither help nor hurt the score.",
  },
  {
    id: 'how_analysis_works',
    keyPhrases:
      'analysis work, app work, app figure, app know, app measure, ai know, ai work, how do you measure, how you know, how it know, how analyze, track body, how detect',
    text: 'A pose model finds **17 points on the body** in the video. From those, Clubform finds each rep, measures angles and positions at the key moments, and compares them with coaching ranges.',
    detail: 'It sees joints only: not the ball, the racket, or how the movement felt.',
  },
  {
    id: 'reliability',
    keyPhrases:
      'accurate, reliable, trust, accurate angles, accurate numbers, know score right, score correct, score reliable, score accurate, analysis wrong, score wrong, ai wrong, you wrong, youre wrong, disagree, unfair, rigged, are you sure, glitch, margin error, app wrong',
    text: 'Treat the numbers as **good estimates**. Angles from one camera can be off by 10° or more, especially for fast arms or a slanted view. If something looks wrong, check the skeleton at that moment and ask your coach.',
    detail: 'A pattern across several reps or clips is much more trustworthy than a single number.',
  },
  {
    id: 'skeleton',
    keyPhrases: 'skeleton, dots, stick figure, overlay, lines body, white lines, keypoints',
    text: "The skeleton shows **the 17 body points** found in each frame. Turn it on or off with the figure button under the video. Points that the camera couldn't see well are hidden.",
    detail:
      'If it jumps around, more light, a steadier phone and a clear view of the whole body will help.',
  },
  {
    id: 'markers',
    keyPhrases:
      'green orange, colors mean, green mean, orange mean, orange marks, green marks, markers',
    text: "On the video's timeline, **green marks a strength and orange marks something to work on**. Tap a point in the feedback to jump to that frame.",
    detail: 'The green band on each bar is the aim range, and the dot is what was measured.',
  },
  {
    id: 'wrong_person',
    keyPhrases:
      'wrong person, wrong player, tracked someone, someone else video, not me, wrong movement, wrong label, change label, wrong exercise',
    text: "The clip's owner can **change the movement or pick the right athlete** from the video's menu, and it will be analyzed again.",
    detail: 'When several people are in view, Clubform has to guess who the athlete is.',
  },
  {
    id: 'privacy',
    keyPhrases:
      'who see, private, privacy, coach see, coach see what, coach read, anyone see, people read, anyone read, people see, teammates see, chat saved, parents see',
    text: 'Videos and their analysis are visible **only to your team**. In the app, this chat is visible **only to you**, not to coaches or teammates.',
    detail:
      'That also means nobody is alerted by what you write here. If you need help, tell an adult directly.',
  },
  {
    id: 'question_limit',
    keyPhrases: 'many questions, question limit, daily limit, questions left',
    text: 'You can ask **30 questions a day**, across all clips. The count resets at midnight, and the top of this screen shows how many are left.',
    detail: "A question that fails to send doesn't count.",
  },
  {
    id: 'manage_clip',
    keyPhrases:
      'delete video, delete clip, upload, share video, share clip, post video, video length, long video, long clip',
    text: 'Upload from the **Videos** tab, with clips of up to 60 seconds. To share one, attach it to a post on the Timeline. To delete your own clip, use the menu on its screen.',
    detail: 'Deleting a clip also removes its analysis, its comments and this chat.',
  },
];
