export const PRACTICE_EXAMPLES = `
  how do i fix my elbow, how do i fix my knees, how is my back, what about my hips, and my arms
  my knees, elbow, what is wrong with my elbow, whats wrong with my knees in this clip
  are my shoulders level, is my head still, where should my feet be, what should my wrist do
  how much should i bend my knees, is my arm straight enough, why is my elbow flagged
  should my chest be higher, how do my ankles look, is my neck in line, what do i do with my hands
  are my legs ok, how should my hips move, check my posture, tell me about my shoulder position

  my knees cave in, my knees go inward when i land, my elbow keeps flaring out
  my elbow drops when i throw, my elbow sticks out, my back rounds at the bottom, my hips sag
  my hips shoot up first, my butt sticks up in the plank, my heels lift, my feet turn out
  my head moves a lot when i swing, my arms are all over the place, my shoulders open too early
  my front leg collapses, my chest drops, my knee goes past my toes, my arm looks bent in the video
  my legs look weird in the clip, my wrist is too stiff on the follow through, my back leg is lazy
  my feet are too slow, my knees wobble on the way up, my hips twist, my stride looks short
  my arms look funny when i run

  i lean forward too much, i keep tipping over, i cant get low enough, i cant keep my back straight
  i cant keep my heels down, i cant straighten my arm at contact, i cant hold a plank long
  i cant do a push up, i cant jump high, i cant stop leaning, i cant get my elbow in
  i cant touch my toes, i lose my balance, i fall backwards when i squat, i always rush
  i keep dropping my hands, i land really loud, i land with straight legs, i swing late
  i keep hitting the net, i keep missing left, i never hit the target
  i get tired in the second half, i struggle with my toss, i feel slow, i feel off balance
  i feel like im not improving, i feel like my timing is off, i dont get low, i step too far
  i always mess up the last rep, i hit the ball too low, i got stuck at the same score

  my shot feels weird, my swing feels off lately, my serve keeps going out, my throw has no power
  my kick is weak, my form falls apart when im tired, my squat looks ugly, my jumper is broken
  my timing is terrible, my balance sucks, my score dropped, my score is so low
  my technique is a mess, my legs are weak how do i get stronger
  my hamstrings are tight what stretch helps, my hips are not flexible, my left side is weaker
  my free throws are killing me, my serve is dead, the new grip feels awkward
  it feels unnatural when i keep my chest up, that drill was brutal, this is hard
  that was tough but fun

  why this score, why did i only get 70, how do i get a higher score, what cost me points
  is 75 good, what is hurting my score, what is killing my shot, how is the score worked out
  why did it go down, what would get me to 90, why not 100, that score is unfair
  the app got it wrong, i did go low enough, i disagree, can i trust this, how does it work
  how do you know my angles, what did you measure, show my numbers, what is the target
  explain my results, explain it simply, break it down, sum it up, how did i do, was that good
  rate my form, roast my swing, be brutal, am i cooked, is it trash, thoughts, what do you think
  any feedback

  what should i fix first, what should i work on, what is my biggest mistake, what am i doing wrong
  where do i start, one thing to change, how do i get better, how can i improve, any tips, help me
  what is holding me back, what next, what is my weak spot, what would you change
  how do i make it smoother, how do i look more like a pro, what cue should i use, what went well
  what am i good at, did i do anything right, say something nice, what should i keep doing
  what are my strengths

  how was rep 2, look at the third one, what about the last jump, what happened at 0:04
  why is 0:12 marked, what went wrong at 5 seconds, which rep was best, which one was worst
  how many reps did you count, did i fade at the end, was i consistent, compare the first and last
  am i improving, am i better than last time, did i get worse
  how does this compare with my old clip, show my progress, have i changed since last month

  give me a drill, another one, something else, one more, an easier one, make it harder
  give me a killer workout, drills for my elbow, exercises for my knees, what can i do at home
  something i can do in my room, drills i can do alone, what can i do by myself
  can i practice by myself without a partner, how do i film myself, how do i push myself more
  how do i motivate myself, how many should i do, how often, how long should i hold it
  make me a weekly plan, what should i do this week, build a schedule, what should i do tomorrow
  how do i warm up, what stretches should i do, how do i cool down, how do i do box squats
  what are pogo hops, how long until it gets better

  why, how, how come, what do you mean, i dont get it, tell me more, what else, show me, when
  really, are you sure, ok, thanks, thank you so much, got it, cool, hi, hello coach, hey, yo, bye
  who are you, are you a bot, what can you do, i will try that, that helped, i did it
  i tried that already, that didnt work, can you say it again, yes, no

  how do i film better, where do i put my phone, what angle is best, can my friend hold the camera
  my mom filmed this is that ok, is it too dark, why did it fail, why no score
  it tracked the wrong person, it tracked my friend instead of me, why cant you see my feet
  the skeleton is jumping around, what are the lines, who can see my video, can my coach read this
  how do i delete a clip, how many questions do i have left, what is trunk lean
  what does lockout mean, what is follow through, what is a good tempo, what is a rep
  what does 2 x 8 mean, what is knee valgus, what is a hip hinge

  how do i jump higher, how do i run faster, how do i throw harder, how do i hit with more power
  how do i kick farther, how do i get more arc, how do i serve better, how do i spike harder
  how do i dribble with my left, how do i stop slicing, how do i get quicker feet
  how do i build stamina, how do i get stronger, how do i get a stronger core
  how do i strengthen my ankles, how do i build muscle, how do i land softly
  how do i be more consistent, how do i get more flexible, how do i breathe when i run
  how do i shift my weight, where should my weight be, should i lift weights, how heavy should i go
  how wide should my stance be, how do i grip the bat, what muscles does this work
  where should i feel it, how fast was my swing, did the ball go in, how high did i jump
  how do i beat a defender, how do i attack the net, how do i crush the ball
  how do i destroy my opponent, how do i bend the ball, how do i stop getting blocked

  what should i eat before practice, what is a good breakfast on game day
  what should i eat after training, is a banana a good snack, how much water should i drink
  do i need protein, are energy drinks ok, how much should i sleep, how many rest days do i need
  is it ok to train every day, is it bad to practice twice a day, how do i recover faster
  how do i avoid injuries, are squats safe for kids, is it bad if my knees pass my toes
  is it normal to wobble at first, is it normal for my score to change, what shoes should i wear
  im short can i still be good, im 13 is this good for my age, im new to this
  im left handed does that matter, i only have ten minutes, i dont have a gym, i have no equipment
  i have a tournament this weekend, tryouts are next week what do i do, i want to make varsity
  i want to dunk, i want to get faster before the season, i havent practiced in a month

  i get nervous before matches, i get butterflies before i serve, i freeze under pressure
  i choke in big games, im scared of missing, how do i calm down before a race
  how do i stay focused, i overthink my shot, how do i be more confident, im so bad at this
  i suck at squats, im frustrated with my serve, i hate lunges, i dont feel like practicing
  practice is boring, we lost and i played badly, i had a bad game, im tired today should i practice
  how do i bounce back from a mistake, i play well in practice but not in games
  im annoyed that my score dropped, im embarrassed by this score, i want to give up on this drill

  my coach says to bend more, my coach told me to keep my elbow in, coach says i lean too much
  my coach wants me to squat deeper, coach keeps telling me to follow through
  my dad says my stance is too wide, my mom thinks i should rest more
  my friend got a higher score than me, my teammate is faster than me
  everyone on my team jumps higher than me, my brother showed me a different way
  my teammates say my shot looks flat, what should i ask my coach, how do i get more playing time
  how do i get coach to notice my effort, can i do drills with a friend
  my dad can throw to me what should we do, they always beat me to the ball
  he keeps blocking my shot, the pitcher is too fast for me, how do i help my teammate

  what should she work on, how is his elbow, is he improving, what should i tell her
  give me a drill for this player, why is their score low, what did she do well
  her knees cave in what helps, he keeps dropping his shoulder, how do i explain this to him
  what should the team practice, she leans too far forward

  my heels come up off the floor, my feet roll in, my toes point out a lot
  my knees touch when i come up, my knees come together, my knees shake a little at the bottom
  my back leg bends too much, my front knee goes too far, my back knee doesnt get near the floor
  my hips are too high, my hips slide in the backswing, my chest caves, my shoulders shrug up
  my head comes up early, my arm doesnt go all the way up, my arms cross my body
  my hands are too low, my elbow is out like a chicken wing, my elbow goes wide
  my plant foot is too far back, my lead arm bends at the top, my tossing arm drops early
  my foot lands way out in front, my body turns sideways in the air
  my lower back arches in the plank, my legs dont do anything in my shot, my wrist doesnt snap
  my guide hand pushes the ball, my thumb flicks the ball

  why do my knees go in, why do my heels come up, why does my back bend, why does my elbow fly out
  why do i fall forward, why cant i go lower, why cant i keep my chest up, why cant i stay balanced
  why is my knee bend so small, why is my arm not straight, why are my hips so low
  why does it say my knee is wrong, why does it say my back is bad, why didnt it measure my arms
  why couldnt it see my legs, it says my knees are off what does that mean, it says i lean too much
  it says my elbow is too bent, the app says my hips drop, i think the score is wrong
  i think it missed a rep, i think my depth was fine, i dont think i leaned that much
  i dont understand the feedback, it looks fine to me, that doesnt seem right
  nothing hurts i just want to fix my knees, no pain at all just checking my back position

  is it bad that i lean, is it bad that my heels lift, is it ok if my back tilts
  is it ok to look down, is it normal to be this slow, is it normal that one side is better
  should my elbow be tucked, should my knees be over my feet, should i lock my knees at the top
  should my back be flat, should my head be up or down, should i land on my toes
  can i squat with dumbbells, can i add a band, can i go heavier yet, can i do this every morning
  can i still improve at 17, do i need to bend more, do i drop too fast, do i use my legs enough
  does my head move, does my arm extend, did my knee stay out, did i stand all the way up
  was my body straight, anything good, anything i should change, anything wrong with my arms
  anything else i did well, is there something wrong with my form, what is up with my back angle
  what is the deal with my elbow

  i want more power in my legs, i want to fix my posture, i want to stop leaning
  i need to get lower, i need help with my landing, i need a drill for my hips
  i need a plan for next week, i have been practicing every day and the score is the same
  i have been working on my knees did it help, i did the drill all week, i just started last month
  i play point guard, i am a pitcher, im a goalie what should i train
  im trying to get my first dunk, i was tired when i filmed this, i was wearing socks
  i slipped a bit on rep 2 does that change the score, i filmed it at night
  i stopped halfway through the clip, i never know what to do with my arms
  i always forget to breathe, i still cant get it right, i still lean, i keep doing the same mistake
  i keep getting the same feedback, i feel stronger this week, i feel it in my thighs is that right
  i feel stiff and robotic when i shoot, i dont feel any power, i hate this drill got another
  i love this, i finally got 90

  make me a plan for the week, give me something to do tonight, what is the number one thing
  give me three tips, list my mistakes, give me a challenge, write me a workout
  make a training program, teach me the basics, walk me through it, explain like im five
  give me the short version, what is the secret to a good serve, what is the trick to getting low
  what is the best way to practice, what is the fastest way to improve, what is a perfect squat
  what is proper form, what is a good score, what is the ideal angle, what is cadence
  what is overstriding, what is a countermovement, what is the set point
  what is the trophy position, what is range of motion, whats a cue, what does eccentric mean
  define extension, pep talk please, hype me up, wish me luck for my game

  have i improved since the last clip, is my depth better since last week
  has my score gone up since i started, what changed since yesterday, is my elbow better than before
  since when do i lean, i have a match on friday, i have a race in two weeks, we have playoffs soon
  my season starts next month, i have practice in an hour, i got moved up to varsity
  i got benched last game, i got a 64, i got a new racket, i have never done this before
  can i use a bar yet, am i ready for weights, can i go again today
  when can i move on to the next drill, how do i stop getting tired so quickly
  how to not lose my balance, how to keep my head down, how to stop rushing
  how to get better at this, ways to build speed, best way to learn a jump serve
  fastest way to raise my score, is this a normal score for a 12 year old, what do most people get
  are these numbers real, how exact is the angle, how does the app see me
  does anyone else see my questions, will my parents see this, what does the green bar mean
  what should my practice look like, where do my eyes go, which leg goes first
  how far apart should my hands be, what speed should i go, how many miles should i run
  how many meters should i sprint, what time of day is best to train
  what should i do the night before a game, what should i avoid eating before a race
  im always hungry after practice what is a good snack, how do i get out of a slump
  how do i stop double faulting, how do i read the pitch, how do i time my jump
  how do i hit a topspin forehand, how do i head the ball, how do i take a penalty
  how do i get out of the blocks faster, how do i do a layup, how do i play better defense
  what is triple threat, how do i stop rolling my wrists, i pulled my head on that swing
  i turned my hips too early, i throw the ball up too low

  how do i strengthen my knees, how do i get stronger shoulders, how can i make my wrists stronger
  exercises for my back, drills for my feet, stretches for my hips, what helps tight calves, my arms
  my hips, my head, and my legs, knees, what about my feet, how about my chest, how are my hands
  my knees look off in the video, my back looks curved on screen, my arm looks weird at release
  my feet look funny when i land, my run looks awkward, my throw feels wrong, my kick feels clumsy
  my serve feels different today, my squat feels unbalanced, my timing feels late, my rhythm is off
  my shot is flat, my swing is slow, my jump is low, my start is slow, my passes are weak
  my landing is heavy, my toss is all over the place, my steps are too long, my stance feels cramped
  my follow through is short

  my knees drift in, my knees bow out, my knee slides forward, my hips drop on the last reps
  my hips lift first, my hips dont turn, my back tips over, my back isnt straight
  my back is too upright, my head drops, my head turns away, my chin pokes out
  my eyes leave the ball, my elbow is too low, my elbow isnt under the ball, my elbow bends too soon
  my arm swings across, my arms dont help my jump, my hand is behind my head, my shoulders lean left
  my shoulder dips, my foot turns sideways, my feet are too close, my heels wont stay down
  my legs stay straight, my leg doesnt swing back, my trunk leans, my body is not in a line
  i cant keep my knees out, i cant keep my hips up, i cant get my arm high enough
  i cant get my knees up, i cant stay low, i cant hold my finish, i cant hit the ball cleanly
  i cant make a free throw, i cant get my serve over, i cant seem to improve, i cant get past 80
  i cant find my rhythm

  coach said my knees cave, coach says i need to get lower, my coach thinks my stride is too long
  my coach wants more follow through, my coach gave me a different drill
  my teacher said to use this app, my dad says i should lift, my sister filmed it
  my friend says my form is bad is she right, my teammate scored 95 how do i catch up
  the other girls serve harder than me, the older boys are stronger how do i keep up
  everyone else can do more push ups, i want to beat my brother, i want to impress my coach
  i want to start next season, i want to be the best on the team, i want to hit a home run
  i want to run a faster mile, hey coach, morning coach, good point, that makes sense, nice one
  wait what, huh, i see, never mind, sorry, not really, im confused, im ready, lets go, i got 55
  i scored 91, i improved, i did 5 reps, i filmed from the front, i will do it tomorrow
  i have a meet on saturday, we have a scrimmage tonight, i am 15, i play soccer, i do track
  im a beginner

  what is my best part, what is my worst habit, what was my lowest checkpoint
  which part needs the most work, what lost me the most points, am i doing it right, am i low enough
  am i too slow, am i any good, was it better this time, did it get worse, is that a lot
  is that normal, is 54 degrees bad, is that too much lean, how far off am i
  how close am i to the target, how much lower, how do i land quieter, how do i stay tall
  how do i keep my core tight, how do i use my legs more, how do i generate power
  how do i stop swaying, how do i hold my form when im tired, how do i remember the cue
  how do i practice this, how do i make it a habit, can you make a schedule
  can you explain the score, can you compare my reps, can you be more specific
  can i see my best rep, build me a routine, plan my training week, put together a program
  something for tomorrow, one quick tip, a drill with no ball, a partner drill, a fun drill

  how was it overall, how was that, how did it look, give me the overall picture
  in general how is my technique, did i nail it, was it decent, is it mid, is my form valid

  what do i eat before a morning game, what should i eat for breakfast before a meet
  what food is good after a workout, can i eat right before practice
  how long after eating can i run, what is a good lunch on match day
  what should i eat to get stronger, what should i pack to eat at a tournament
  what foods give me energy, should i eat more protein, what do i drink at half time
  can i improve with no coach around, i dont have a coach right now, how do i train without my coach
  what would a coach say about this, how do i ask my coach for feedback
  how do i show my dad this clip, my coach is away this week what do i practice
  my legs shake from nerves before a race, i get so nervous my hands sweat before i shoot
  my stomach gets butterflies at the start line, i get tense when people watch me play
  i panic when the ball comes to me, i worry about letting the team down in finals, is my squat bad
  my form is bad right, my shot is really bad, was it that bad, is my lean bad, how bad is my depth
  is a stiff landing bad, is my back position bad, tips for recording a clip, how do i record myself
  how do i get it to see my whole body, how do i score in the paint, how do i finish at the rim
  how do i win more headers, how do i get my serve in, what do i try next
  what should i do next practice, should i slow down, should i speed up, should i lean more
  should i bend less, how far did i lean, how low did i get, ok thanks got it, so how did i do

  how do i stretch my hamstrings, how can i stretch my shoulders, can you show me a calf stretch
  how do i loosen my ankles, how can i work my glutes, how do i train my forearms
  how can i use my arms more, how do i turn my hips faster, how is my lower body
  what is her main issue, i feel like i am stuck at this level
  i feel like my practice isnt paying off, i feel like im getting worse at this, i feel like i rush

  anything i can do at home, home workout ideas, things to try at home tonight
  what can i work on in my backyard, can i do it in my house, drills for my bedroom
  what do you recommend, any suggestions, any ideas for me

  i run out of gas late in the game, i have no energy by the third set, i fade in the last lap

  is my spine in a good position, is my neck straight, is my pelvis level, are my shins upright
  is my forearm vertical, im stuck and no drill is working, nothing i try fixes my lean

  i stopped above thigh level, i stayed bolt upright at the bottom
  i leaned far forward at the bottom, my knees caved inward, my feet were close together
  my feet were very wide, i dropped quickly, i stayed bent at the top
  my front knee bent only a little, my front knee folded well past a right angle
  my back leg stayed long, my back leg was cramped, i leaned backward at the bottom
  my trunk leaned forward at the bottom, my front foot was far ahead of my knee
  my front knee slid far forward, my front knee caved inward, i leaned to one side
  i stopped short of the bottom, my hips sagged too low, my hips rose too high
  my arms stayed bent at the top, my hands were away from my shoulders, one shoulder dropped
  my pace changed, my shoulders drifted away from above my arms, my hips moved up and down
  i dipped only a little before jumping, i sank very low before jumping
  my hands stayed below my shoulders, i left the floor with bent legs, i landed with stiff legs
  i landed very upright, i folded forward as i landed, my foot reached far out in front
  i ran on a stiff leg, i sank into my leg, i leaned backward, i bent forward at the waist
  my arms hung low, my hands were tucked up high, my knee stayed low, my heel trailed low
  my foot reached out in front, i stayed bent forward, my arms swung long and straight
  i barely bent my knees, i sank very low before the shot, i set the ball with a long arm
  my elbow folded tight as i set the ball, my arm stayed bent at release
  my elbow finished below my eyes, i leaned backward at release, i leaned forward at release
  my elbow flared out, my stride was very long, i started the swing standing tall
  i sank low as the swing started, my front knee stayed bent at contact
  my head moved during the swing, my hands finished low, my stride was short
  i landed on a straight front leg, i landed deep in my front leg, my front knee kept sinking
  my front arm hung low, my elbow dropped below my shoulder, my elbow was far above my shoulder
  i stayed upright at release, i dived forward at release, i fell away to the side at release
  my arm stopped early, my standing leg was stiff, i sank into my standing leg
  my kicking leg stayed long on the backswing, my backswing was short, i leaned far back at contact
  i hunched over the ball, my opposite arm stayed by my side, my foot stopped soon after contact
  i jumped from nearly straight legs, my arms did not go far back, i made contact low
  my elbow was still bent at contact, i hit well below the top of my jump, i swung with a stiff arm
  i let go of the toss low, i made contact behind my shoulder, i served from nearly straight legs
  i sank very low under the toss, my tossing arm stopped low, i swung from straight legs
  i crouched very low, my arm was cramped at contact, i made contact late, my swing was flat
  i leaned into the shot from my waist, my other arm stayed low, i hit from straight legs
  i rushed my backswing, my backswing was very slow, i stood very tall at setup
  i bent far over the ball, i stood up before impact, i dipped toward the ball
  my hips slid away from the target, my lead arm was bent at impact, my head moved up or down
  my weight stayed back
`;
