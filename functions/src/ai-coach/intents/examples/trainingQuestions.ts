/** Wordings of questions about training, by the id of the article that answers them. */
export const TRAINING_QUESTIONS: Record<string, string> = {
  frequency: `
    how often should i do this, should i do it daily, is every day too much, how many days a week
    is twice a week enough, can i practice two times in one day, how much should i practice
    do i have to do it on weekends, is it bad to squat every day, is it ok to do it daily
    how many times a week, i practice 6 days is that fine`,
  sets_and_reps: `
    how many should i do, is 10 enough, is 100 squats too many, how many reps, how many sets do i do
    should i do 20 or 50, how long do i hold a plank, how many at a time, how many push ups per day`,
  rest_between_sets: `
    how long do i wait between sets, do i take breaks in between, how much rest after each round
    can i go straight to the next set, how long is the break, how long do i rest for
    how long should my breaks be, is 30 seconds rest enough`,
  session_length: `
    how long should i practice for, is 15 minutes enough, is an hour too long
    how much time should a workout take, how many hours should i train`,
  time_to_improve: `
    how long until i get better, when will i be good, how long will it take to fix
    can i fix it by friday, will i be better in a week, how many days till i see a difference
    when will i see results, how fast can i improve, will this take forever`,
  plateau: `
    i keep getting the same score, my score wont go up, i practice so much and nothing changes
    why am i not getting better, im stuck at 70, it never gets higher no matter what i do
    i tried the drill and it didnt help, my score doesnt change
    ive been stuck on the same score for weeks, my score never goes up, ive been on 80 forever
    i did it 10 times and its the same, nothing i try works on my score`,
  habit: `
    i keep forgetting to do it, i go back to my old way, how do i make it natural
    how do i break a bad habit, how do i remember all this, how do i do it without thinking`,
  home_practice: `
    what can i do at home, can i practice in my bedroom, i dont have a gym
    i dont have any equipment, i have nobody to practice with, what can i do inside
    i dont have a hoop, can i do this in my garage, i live in an apartment`,
  strength: `
    how do i get stronger, how do i get buff, how do i get jacked, how do i get bigger muscles
    how do i grow my legs, i want big arms, how do i get swole, im too weak, how do i put on muscle
    how do i get bigger quads`,
  weights: `
    can i lift at 13, should i add weight, how much should i squat, when can i use the bar
    is lifting bad for kids, does lifting stop you growing, will squats stunt my height
    can i use dumbbells, should i start going to the gym, can i hold something heavy
    how heavy should i go, my dad has weights can i use them, my brother lifts can i too
    can i squat with a bar yet, can i wear a backpack for weight, my mom says im too young to lift
    does squatting make you short`,
  power: `
    how do i throw faster, how do i pitch faster, how do i serve faster, how do i swing faster
    how do i kick it farther, how do i shoot harder, how do i smash harder, how do i spike harder
    how do i get more distance, how do i put more on it, my throw is weak, my kick is weak
    my serve is slow, how do i get explosive, how do i hit it harder`,
  jump_higher: `
    how do i get more bounce, i want to touch the rim, how do i get a better vert
    can i dunk someday, i cant jump, how do i get above the net, will this help me jump
    how do i get bunnies, how do i get higher off the ground`,
  run_faster: `
    how do i get speed, im the slowest on my team, i want to be fast, how do i win sprints
    how do i get a better 100m time, will this make me faster, how do i start faster
    im a slow runner, how do i outrun people, how do i beat my friend in a race, im so slow
    everyone is faster than me, i always come last in sprints, i get beat to every ball`,
  endurance: `
    i run out of energy, i fade late in games, i am wiped by half time, i cant keep up
    how do i keep going longer, how do i stop getting tired, i get tired really quickly
    how do i play the whole game, how do i get in shape, how do i run without stopping
    why do i get tired so easily, im dead after one lap, i get gassed so quick
    i need a sub after 2 minutes, running makes me so tired`,
  agility: `
    how do i get quicker feet, how do i change direction faster, how do i react faster
    my footwork is bad, how do i cut faster, how do i be more shifty, how do i move side to side`,
  balance: `
    i keep losing my balance, i almost fall over, why am i so wobbly, how do i stay steady
    im so clumsy, i fall backwards when i go low, i cant stand on one leg, how do i not tip over
    i almost fell backwards, i nearly tipped over, i wobble a lot, i cant balance in lunges`,
  flexibility: `
    how do i get more flexible, i cant touch my toes, how do i do the splits
    what stretches should i do, should i stretch, im not bendy, how long do i hold a stretch
    is yoga good, im so stiff, im not flexible, i cant even reach my toes, i bend like a stick
    should i stretch before or after`,
  core: `
    how do i get a six pack, how do i make my core stronger, what are good ab exercises
    do sit ups work, how do i hold a plank longer, i want abs`,
  breathing: `
    when should i breathe in, do i hold my breath, how do i breathe when i squat, nose or mouth
    i forget to breathe, how should i breathe when running`,
  weak_side: `
    how do i get better with my left, my left hand is useless at dribbling
    one side is better than the other, how do i use both feet, i can only go right
    is one leg stronger`,
  off_season: `
    what should i do over the summer, the season is over now what, how do i stay good during break
    should i play another sport, how do i get ready for next season`,
  short_on_time: `
    i only have 10 minutes, i dont have time to practice, i have too much homework to train
    whats a really quick one, im too busy, what can i do in ten minutes
    something fast before school`,
  beginner: `
    im new to this, ive never done this before, i just joined the team, where does a beginner start
    this is my first day, is it too late to start, im a noob, i started last week`,
  cool_down: `
    what do i do after practice, how do i cool down, should i stretch after
    what should i do when im done, do i need a cool down`,
  rest_days: `
    can i take a day off, do i need rest days, should i skip today if im tired
    how do i recover faster, is it bad to miss a day, are ice baths good, im tired from yesterday`,
  sleep: `
    how much sleep do i need, what time should i go to bed, is 6 hours enough
    does staying up late matter, are naps good, does sleep help sports`,
  food: `
    what should i eat before a game, whats a good snack, can i eat right before practice
    is pizza ok before a game, what do athletes eat, is a banana good, can i have candy at half time
    what do i eat after, is mcdonalds bad before practice, how much protein
    are chips ok before practice, can i eat takis before a game
    is cereal a good breakfast for a game, im hungry before practice what should i have
    is pasta good, what should i pack for a tournament to eat`,
  water: `
    how much water should i drink, is gatorade better than water, what should i drink at practice
    is soda ok before a game, is prime better than water, are sports drinks good
    is chocolate milk good after`,
  supplements: `
    should i take creatine, can i drink red bull before a game, is monster ok, is celsius bad for me
    are energy drinks ok, do i need protein powder, can i take pre workout
    can i have coffee before a race, should i drink a bang or alani
    can i have an energy drink before practice, my friend drinks monster should i
    my brother takes protein can i, is caffeine bad for kids`,
  weather: `
    its really hot out should i still train, can i run in the cold, how do i play when its freezing
    is it ok to practice in the sun, tips for playing in the heat
    its 100 degrees outside can i practice, its so hot today, its snowing can i still run
    its freezing at practice`,
  prevention: `
    how do i not get injured, are squats bad for you, is this safe, can squats damage your knees
    how do i stay healthy all season, is it dangerous to go that low, how do i avoid getting hurt`,
  growth: `
    am i too short for basketball, how do i get taller, does height matter
    i grew a lot and now im clumsy, im the smallest on the team can i be good
    do long legs make squats harder, will sports make me tall, im only 4 foot 11
    im short can i still be good, everyone is taller than me, im really tall and awkward
    will i grow more`,
  gear: `
    what shoes should i wear, can i do it in socks, do crocs work, what cleats are best
    do i need special shoes, what racket should i get, what size bat, what should i wear to practice
    can i squat in slides, can i do this barefoot, are running shoes ok, do i need knee pads
    are jordans good for this`,
};
