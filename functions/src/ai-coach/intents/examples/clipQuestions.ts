/** A kind of question that is answered from the clip. */
export interface ClipQuestion {
  /** The intent of its answer. */
  intent: string;
  /** A wording that the responders recognize. */
  standardText: string;
  /** Other wordings, separated by commas or line breaks. Model-written and model-labelled. */
  examples: string;
}

export const CLIP_QUESTIONS: ClipQuestion[] = [
  {
    intent: 'priority',
    standardText: 'what should i fix first',
    examples: `
      what is the top thing, what is the key thing, what matters most, what is costing me
      what lets me down, what is letting me down, where am i going off, what did i do badly
      what was bad, what is off, what is not working, what needs attention, what stands out
      what should i know, what would help most, what is stopping me, what is the quickest win
      what is the easiest thing to sort out, what now, where do i go from here
      how do i take it further, what would a coach tell me, coach me, what should i avoid
      what do i struggle with, what am i bad at, what could go up, how do i sharpen it
      how do i polish it, what is the takeaway, what is the lesson, why does it look awkward
      why does it feel awkward, where did i mess up, show me where i screwed up
      what did i mess up on, which part did i fumble, where did i go wrong, what am i doing wrong
      whats wrong with it, what was the problem, just give me one thing, name 1 thing to change
      what do i need to work on, how do i get better, how do i get better at this
      how do i improve my squat, how can i improve my form, any tips, give me advice
      help me get better, what should i change next time, what should i focus on next practice
      what was the worst part, whats my biggest mistake, whats my weakness, what part sucked
      what needs fixing, fix my form, how do i do it right, how do i do it properly
      whats the right way to do it, what should i try next, so what do i do
      what should i do differently, how do i make it look better, how do i make it perfect
      what should i think about when i do it, what should she work on, what should i tell him
      what does this player need to fix, is there anything to improve, what is the simplest fix
      what do i suck at most, what am i worst at, what looks bad, whats the issue
      tell me what to do, i need help with my form, i want to get better
      i dont know what im doing wrong, something looks off but i dont know what
      whats the main thing, what else is wrong, how do i make it cleaner, what would you change
      what do i gotta do, what did i fail at, teach me how to do it`,
  },
  {
    intent: 'strengths',
    standardText: 'what went well',
    examples: `
      what did i get right, what did i ace, what did i crush, which part was good
      which parts are fine, what is already good, what is solid, what was in range, what passed
      where did i shine, what stood out as good, what is going right, say something nice
      give me some praise, what are the highlights, what can stay the same
      what do i not need to worry about, was any of it good, what worked, what did i do well
      what am i good at, what was the best part, did i do anything well
      is there anything i did good, what are my strengths, gas me up, give me a compliment
      tell me the good stuff, what should i keep doing, what didnt i mess up, what was not bad
      whats the good news, what did she do well, what did you like about it, any positives
      was anything ok, what was the best thing about it, what part was fire
      tell me one thing i did good, so was anything right, what am i doing correctly
      which bit is fine, whats my best thing, hype me up about my squat`,
  },
  {
    intent: 'score',
    standardText: 'why this score',
    examples: `
      what pulled it down, what dragged it down, why not higher, why so low, why not full marks
      how do i get to ninety, what did i get, what is my mark, what is my result
      how do i max it out, why did you give me that, how do i get to 90, how can i reach 100
      how do i hit 95, i want 100, what would get me to 85, how to get over 90
      how do i get full points, why didnt i get 100, why isnt it 100, why did i get 70, only 64
      is 75 good, is 60 bad, is 88 a good score, is my score good, how do i raise my score
      how do i get a higher score, how do i get more points, where did i lose points
      what cost me points, why is my score so bad, explain my score, whats my score
      where did the other 18 points go, how do i get a perfect score, what made it go down
      82 seems low, i thought i would get more, i tried my hardest and only got 70
      why did it go so low, how is that only 55, what stopped me getting 100, i need 5 more points
      how close am i to 100, whats missing for 100, why is the circle not full, is that a pass
      i got 91 is that good`,
  },
  {
    intent: 'summary',
    standardText: 'how did i do',
    examples: `
      how was that, how does it look, give me the rundown, give me the gist, what is the big picture
      did i do alright, am i on the right track, was it a good one, how would you describe it
      tell me about this clip, what does it show, judge me, assess this, evaluate my movement
      did i pass, is it passable, do i have potential, am i doing it right, did i do it right
      is this how you do it, is this the way its supposed to look, is this correct, was it good
      was it bad, is my form ok, is my squat good, how is my form, am i any good, was that trash
      is it mid, did i cook, did i eat that, did i flop, did i slay, am i cooked, w or l
      is it a win or a fail, good or bad, rate me, rate it out of 10, roast my form
      what do you think, be honest was it bad, does it look weird, do i look stupid
      do i look silly doing it, do i look ok, give me the short version, sum it up, keep it short
      thats too much to read, how did he do, how did my player do, am i goated, was that fire
      am i washed, am i cracked at this, is it valid, out of 10, on a scale of 1 to 10
      give me a grade, so how bad is it, is that decent, i think that was a good one
      i feel like that was bad, honest opinion, thoughts on this one, did that look normal
      was that a real squat, does that count as good form`,
  },
  {
    intent: 'measurements',
    standardText: 'what are my measurements',
    examples: `
      list everything you measured, list what you checked, show me the data, give me the details
      what are the values, what are the targets, what ranges should i hit, what do you look for
      what things get checked, show me my stats, what are all my angles, what do the numbers mean
      what does the 104 mean, what is that 45 number, what is the number on the video
      what does a perfect one look like, what is it supposed to look like, how does a pro do it
      what does good form look like, what did you check`,
  },
  {
    intent: 'progress',
    standardText: 'am i improving',
    examples: `
      is it going up, am i going backwards, is the practice paying off, is it working
      how far have i come, any change from earlier, compare with my old ones, am i getting anywhere
      is it my best yet, is this my best ever, is this my highest score so far, is that a new record
      did i beat my last score, did i beat my old one, is this a pb, am i getting better
      did i get worse, was my other video better, better than yesterday, is it better than last time
      did my score go up or down, have i improved since last month, what changed since my last clip
      did i fix it from last time, i think im better than last time
      this felt better than my first video, is this one better or worse
      how does this compare to monday, did practicing help, am i leveling up
      is my lean better than before, did my depth improve`,
  },
  {
    intent: 'repetition',
    standardText: 'compare my reps',
    examples: `
      did i stay consistent the whole time, did i keep it up, did they all look alike
      did i fall off, did i last, did i start well and finish badly
      how did it change through the clip, were they even, did i hold my shape throughout
      were they all the same, did i get tired, did i get lazy at the end, were the last ones worse
      was the start better than the end, were all my reps good, how were the last few
      how were the first couple, did my form drop off, was i consistent
      i think i got worse as it went on, did i get worse as i kept going
      did they get worse each time, i was tired by the end did it show, how was each one
      go through every rep`,
  },
  {
    intent: 'repetition',
    standardText: 'how many reps did i do',
    examples: `
      how many did you count, did they all count, did you count every one, you missed a rep
      i did more than 5, why does it only say 5 reps, how many was that, how many squats did i do
      how many reps are in the video, did all my reps count, number of reps`,
  },
  {
    intent: 'repetition',
    standardText: 'which rep was best',
    examples: `
      which one was the good one, show me my best rep, which was the cleanest
      which rep should i copy, which one scored highest, what was my top rep, which of them was best
      which one did i nail, was any rep perfect`,
  },
  {
    intent: 'repetition',
    standardText: 'which rep was worst',
    examples: `
      which one did i mess up, show me my worst rep, which was the ugliest, which one scored lowest
      which rep was bad, which of them was wrong, which ones were bad, what rep did i fail
      which one sucked`,
  },
  {
    intent: 'drill',
    standardText: 'give me a drill',
    examples: `
      give me something to do, give me some homework for this, how do i train that
      what can i do about it, give me an activity, what moves help, how can i rehearse this
      set me a task, what drill should i do, any exercises for this, got a drill
      what exercise helps, give me a challenge, what can i practice, i need something to practice
      a drill for my knees, drills for depth, exercise to keep my chest up, what workout fixes that
      how do i practice this, drill please, what drill should he do
      what can i do to fix the leaning, how do i work on that at practice
      something to help me go lower, show me an exercise, i need a drill, what do i practice
      give me a fun drill, what helps with that`,
  },
  {
    intent: 'plan',
    standardText: 'make a plan',
    examples: `
      what do i do on which day, map out my days, organize my training, lay out the next two weeks
      what should my month look like, what should i do on tuesday
      what do i do tomorrow and the day after, what should i do each day, make me a schedule
      give me a routine, plan my week, what should i do this week, what should i do on the weekend
      i need a training plan, write me a workout plan, 7 day plan, what do i do monday to friday
      give me a program to follow, plan until my game, plan up to friday, a plan for saturday, what should i do for the next 5 days
      tell me what to do every day, set up a week for me, i want a schedule
      what do i do on wednesday, what about saturday and sunday`,
  },
  {
    intent: 'filming',
    standardText: 'how should i film this',
    examples: `
      where should the phone go, how far away should the camera be, what angle do i record from
      front or side, should i record it again, do i need to retake it, should i take a new video
      is my video too dark, is the lighting ok, does the light matter, is it too blurry
      can i record at night, does my whole body have to be in it, my feet got cut off in the video
      can my friend hold the phone, sideways or upright phone, can i use slow motion
      can other people be in the background, how do i take a better video
      is this a good angle to film, do baggy clothes mess up the video
      was i too far from the camera, can i use the selfie camera, my video came out dark
      the clip is kind of blurry, my head is out of the frame, the camera was shaky
      my sister filmed it from behind, should someone film me or do i prop it up
      how do i film it properly, any tips on recording, can i film outside, can i film in my room
      how high should the phone be, it was dark in the gym does that matter`,
  },
  {
    intent: 'warm_up',
    standardText: 'give me a warm up',
    examples: `
      what do i do before i start, how do i get ready to practice, how should i warm up
      do i need to warm up, can i skip the warm up, what stretches before practice
      how do i get loose, what should i do before squats, how long should i warm up, quick warm up`,
  },
  {
    intent: 'reason',
    standardText: 'explain that',
    examples: `
      i dont get it, i dont understand what you mean, that makes no sense
      what are you talking about, say it simpler, use easier words, explain like im a little kid
      can you dumb it down, i didnt understand any of that, say that again, im lost
      in english please, why does that even matter, why should i care
      whats the point of fixing that, why is that a big deal, who cares about that, so what`,
  },
  {
    intent: 'small_talk',
    standardText: 'hello',
    examples: `
      hi there, hey coach, hello hello, yo what is up, good morning, how is it going, anyone there
      testing, hii, wassup, how are you doing, hello, hey, hi, yo coach, sup, hey hey, whats good`,
  },
  {
    intent: 'small_talk',
    standardText: 'thanks',
    examples: `
      thank you so much, ok thanks coach, that helped a lot, ok i will try that, ill try it tomorrow
      got it thanks, youre the best, cool cool, ok bye, see you later, have to go, good night
      appreciate it, oh ok, oh i get it now, yay, lets go`,
  },
  {
    intent: 'small_talk',
    standardText: 'who are you',
    examples: `
      are you a robot, are you real, is this a real coach, am i talking to a person, is this a bot
      are you chatgpt, what is your name, what can you do, what do i ask
      what am i supposed to type here, what is this for, how do i use this, i dont know what to ask`,
  },
  {
    intent: 'checkpoint',
    standardText: 'how is my depth',
    examples: `
      am i low enough, did i go down far enough, should i go lower, was it deep enough
      how far down do i go, did i go too low, do i need to get my butt lower, is that a half squat
      did i hit parallel, how do i get lower, i cant get low, how do i go deeper
      do i have to touch the floor, are my knees bent enough, how much do i bend my knees
      am i going down enough, is it too shallow, i thought i went low, i went pretty far down
      i feel like i barely went down, i dont go low enough do i
      should my thighs be level with the floor, how deep is deep enough, is lower better
      whats wrong with my depth`,
  },
  {
    intent: 'checkpoint',
    standardText: 'how much do i lean',
    examples: `
      why do i tip forward, am i leaning too much, is my back straight, is my chest up
      why am i so bent over, am i hunched, why do i look folded in half, i look like a hunchback
      why is my body so far forward, how do i stay upright, how do i stop leaning, is my posture ok
      my chest keeps dropping, how do i stand straighter when i go down, why am i bowing
      i look all curled up, should my back be like this, whats wrong with my chest
      whats wrong with my back position, whats the lean thing, why is leaning bad
      my top half goes forward, i keep falling forward, i tip over a lot
      i always end up looking at the floor, it says keep your chest up, how do i get my chest up
      why does it say i lean, my upper body drops`,
  },
  {
    intent: 'checkpoint',
    standardText: 'how is my tempo',
    examples: `
      am i too fast, was i too slow, should i slow down, should i go faster on the way up
      am i rushing, was my speed ok, how fast should i go down, do i drop too quickly
      am i going down too slowly, should i pause at the bottom, is my timing ok
      how many seconds should a rep take, did i speed through it, was i slow coming up
      am i bouncing, is my rhythm good, is it better to go slow or fast, is slower better
      is faster better, do i go down too fast, i think i rushed, i went kind of quick
      i just drop down, do i come up too slow, whats wrong with my tempo, what speed is right`,
  },
  {
    intent: 'checkpoint',
    standardText: 'how are my legs',
    examples: `
      did i stand all the way up, am i straightening my legs at the top, do i lock out
      do my legs look right, what should my legs do, are my knees good, do my knees cave in
      are my knees going inward, what about my knees, am i using my legs, is my front leg ok`,
  },
  {
    intent: 'checkpoint',
    standardText: 'how is my technique',
    examples: `
      how is my elbow, is my elbow high enough, is my arm straight, where do my hands go
      what should my arms be doing, is my head still, where should my eyes be, are my hips sagging
      are my hips too high, are my shoulders level, is my follow through good, did i finish
      how was my landing, did i land soft, is my stride too long, am i overstriding, how is my toss
      was my toss high enough, is my release ok, is my contact point right, did i reach high enough
      how is my backswing, is my plant foot in the right spot, how was my arm swing
      did i dip enough, is my set point ok, was i balanced, was i steady, are my knees high enough
      how is my hip turn, is my body in a line, is my stance ok in this clip, how is my take off
      how do i fix my elbow, how do i fix my landing, how do i improve my follow through
      what are my feet doing, whats wrong with my arms, whats wrong with my elbow
      whats wrong with my hips, what about my head, whats up with my shoulders
      my arms look weird in the video, my elbow looks low, why does it say my landing is stiff
      what do my hands do`,
  },
];
