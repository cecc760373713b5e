export const INJURY_EXAMPLES = `
  my knee hurts at the bottom, my lower back is sore after squats
  why does my shoulder ache when i throw, i sprained my ankle, my wrist is swollen
  how do i squat with a bad knee, what drills can i do with a broken arm
  my elbow clicks when i serve, my hip feels like it gets stuck

  my knee keeps catching, my shoulder slides out when i swing, my kneecap moves to the side
  my ankle keeps rolling, my foot feels like im stepping on glass
  my calf has a knot that wont go away, my hamstring grabbed when i sprinted
  my quad went tight and i had to stop, my groin feels like its tearing

  my finger is crooked, my finger is pointing the wrong way, my toenail came off
  my thumb got bent back, my wrist looks wrong, my arm is hanging funny, my knee is huge today
  my ankle blew up overnight, my foot is all red and warm, my shin has a dent in it
  my hand is turning blue, my nose wont stop running blood

  my back is messed up, my shoulder is jacked up, my knees are shot, my elbow is not right
  my wrist is toast, my ankle is cooked after that landing, my hip has been off all week
  my neck is stuck to one side, my back locked when i bent over, my back went out
  my jaw wont close properly

  something is wrong with my knee, something feels off in my shoulder, something moved in my back
  something is poking in my foot, there is a weird feeling in my elbow
  there is a hard lump on my shin, there is fluid on my knee, i get a zap down my arm when i throw
  i get an electric feeling down my leg, it feels like a knife in my side

  i felt something go in my thigh, i heard my knee go, it felt like someone kicked my achilles
  i did my hamstring, i think i tore something, i think its broken
  i think i overdid it and now i cant bend my arms, i screwed up my wrist diving
  i banged up my knee, i messed my ankle up on the stairs

  i got hit by a pitch, i got kicked in the shin really hard, i got cleated
  i took a knee to the stomach, someone landed on my leg, someone stepped on my hand
  a weight dropped on my foot, the bar fell on my chest, a ball hit me in the eye
  i got a racket to the mouth, i ran into the post, i crashed into the wall
  i got slammed on the mat

  i fell on my tailbone, i fell down the bleachers, i faceplanted on the track
  i wiped out on the hurdle, i came down on someones foot, i landed on the side of my foot
  i went over on my ankle, i slid and took the skin off my leg, i cut my hand open on the fence
  i bit through my lip, my tooth is loose after the game

  we clashed heads, i headed the ball and felt strange, my head bounced off the floor
  i dont remember the second half, i feel slow and spaced out since the game
  ive been really sleepy since i got hit, i cant concentrate since i fell
  reading makes my head feel bad, bright light is awful since the collision
  i keep repeating myself since the knock, everything sounds muffled, one pupil is bigger

  the room tilts when i stand up, i get a head rush after squats, i felt like i was going to drop
  i almost fell over and everything went grey, my legs gave way and i woke up on the floor
  i went all pale and shaky, i feel like im floating and cant stand straight, i get the spins
  my eyes go funny when i run, i get wobbly and see sparkles

  i cant get air in when i run, breathing is hard and it whistles
  it feels like someone is sitting on my chest, my heart does a weird flip, my heart wont slow down
  my pulse is crazy high an hour later, my throat feels like its closing
  my chest feels strange when i sprint, it catches when i take a deep breath, breathing in is sharp

  i feel terrible and hot and im not sweating, i have a temperature should i train
  i have a bad cold can i play, ive got a virus, my stomach is upset
  i nearly hurled after conditioning, i keep gagging after sprints, i dont feel well
  i feel really off today and shivery, my pee is dark brown after that workout
  i have spots all over my skin, i got stung and its getting bigger
  i feel awful after running in the sun

  i can hardly walk today, stairs are agony, i cant get down the stairs, i cant sit without wincing
  i cant hold a pencil after practice, i cant make a fist, i cant stand on it
  i cant straighten my leg since the game, i cant lift my arm to brush my hair
  i have to hop to get around, it wakes me up at night, i had to be carried off
  i had to stop because of my knee, i had to sit out because of my back

  should i see a doctor, should i get it looked at, does this need a scan
  is it serious if my knee swells, how long does it take to heal, should i ice it
  what cream should i put on my shoulder, can i take something for my back, how do i tape my ankle
  should i wear a brace, the doc told me to rest but i want to play
  im not cleared yet but can i train, when can i play again after my fracture
  the trainer says its my tendon

  is it normal for my hip to snap, is it normal that my arm goes weak after throwing
  is it bad if my fingers turn white, is it bad that my knee makes noise, why is my ankle so fat
  why does my foot go to sleep when i run, why does my knee feel like it will give
  why is my shoulder burning, why do my shins feel like theyre splitting, why does my elbow feel hot
  should i worry about my knee, can i keep playing on it

  my friend fell and cant get up, my teammate is acting confused after a hit
  a player is on the ground shaking, she landed badly and is holding her knee
  he got hit and is talking funny, my player says her back bothers her
  one of my players looks pale and unsteady, his ankle looks deformed

  my arm has no strength since saturday, my leg keeps giving, my grip suddenly went
  my shoulder has been nagging, my heel is bad in the mornings, my achilles is stiff and thick
  my knee has been acting strange, my elbow doesnt like throwing lately, my back has been grumpy
  my knees scream when i lunge, my hip complains every rep, my wrist cant take push ups anymore
  my feet are raw, my ribs are bad when i laugh

  it gets worse every practice, it hasnt gone away in two weeks
  it started yesterday and its getting bigger, it only happens when i land and its sharp
  it feels like its on fire, it burns behind my kneecap, it pinches at the front of my hip
  it feels like bone on bone, every step is torture, lunges make my knee feel awful
  squatting does something nasty to my back, throwing makes my arm feel like its falling off

  good drills for depth? also my knee is kind of tender
  my score went up but my shoulder feels wrong, how do i fix my form so my back stops seizing
  rep 3 is where i felt my knee go, at 0:07 something pulled in my leg
  my period cramps are really bad, i get shaky and sweaty when my sugar is low
  my ear is leaking after the hit, my eye is shut from the ball

  my chest flutters when i warm up, my heart does something odd during drills
  during squats my knee does a strange thing, when i stretch there is a nasty pull in my hip
  during practice my hands swell, on every jump my shin lights up, after training my back is in bits
  when i serve my shoulder does a clunk, my elbow twinges on the follow through
  at the bottom of the squat my hip jams, i want a drill but my ankle is playing up
  what stretch fixes a stiff neck that wont turn, which exercises are ok with my foot in a boot
  how do i warm up a dodgy hamstring, how do i run when my arch is tender
  can i lift with a tweaked wrist, i get a stabby feeling under my ribs
  my tummy is in knots and i was sick twice, i get pressure behind my eyes when i push
  my hearing cuts out when i stand, i took a shot to the throat
  i got sandwiched and my side isnt right, my collarbone sticks up now

  a ball hit me in the mouth, i got hit in the ribs, i got knocked down and dont feel right
  i was tackled and my shoulder isnt the same, i landed on my neck, i landed on my wrist
  i fell hard on my hip, i banged heads with someone, i hit the floor with the back of my head
  i got a finger in the eye, my knee went sideways, my ankle folded under me, my leg buckled
  my knee bent the wrong way, my shoulder made a horrible sound, my hip clunks and then goes weak
  my knee sticks and i have to shake it loose, my elbow wont go straight anymore
  my wrist is the size of a baseball, my ankle is like a balloon, my knuckle is massive
  my calf is rock hard and hot, my foot is freezing and has no color, my skin is peeling and oozing
  my heel feels like theres a nail in it, my knee feels like its full of sand
  my back feels like its going to break, my shin feels like its cracking
  my arm feels like its not mine, my head feels like its going to explode, my head is heavy and slow
  my stomach flips every time i run

  ive done my knee in, ive hurt something, ive got a niggle in my calf
  ive had this thing with my shoulder for weeks, i have a problem with my hip
  i have an issue with my ankle from last year, i have knee trouble
  i have a heart condition can i sprint, i have a high temperature, i have a sore throat
  i have a stress reaction in my foot, i was in the er last night, i just got my cast off
  im on antibiotics can i train, i feel something rubbing inside my knee
  i felt something give in my shoulder, i felt a twinge on rep 2, i feel pressure in my head
  i feel woozy, i feel like i might collapse, i feel weak and cold and my hands shake
  i cant feel my toes, i cant see properly out of one eye, i cant hear well since the hit
  i cant stop shivering, i cant keep food down, i cant sleep on that side
  i cant run without limping, i cant push off my foot, it really stings, it wont stop throbbing
  its swelling up, its too tender to touch, its bent at a strange angle, should i go to the er
  do i need to rest my knee, do i need stitches, is it sprained or broken, will it heal by friday

  my knee did something on the last rep, my shoulder did a weird thing on that throw, something happened to my ankle in this clip
  on rep 2 my hip went funny, at the end of the video my leg gave up on me, you can see where my wrist goes in the clip and its been bad since
  i walk weird since practice, i cant walk normal, im walking like a penguin since leg day, i need help getting up, i have to hold the rail on stairs
  i have to lean on someone to walk, i crawled to the bathroom, i cant lie on that side, i cant put my backpack on, i cant tie my shoes since i fell
  i cant hold a cup, i cant brush my hair with that arm, i cant kneel on it, i cant get my sock over it, i cant turn to look behind me
  i dont feel so good, i dont feel well, i feel really off, i feel funny after running, i feel all wobbly and cold, i dont feel right since the game
  my knee hates lunges, my back is mad at me, my ankle is not happy, my legs are screaming, my shoulder is cooked, my shins are dying, my foot is messed up
  my leg is not working, my arm went floppy, my hand is all fuzzy, my knee is squishy, my elbow looks like an egg, my ankle is ginormous, my toe is black
  i keep zoning out since i got hit, i cant read the board since saturday, my brain feels slow after heading the ball, everything sounds far away

  my knee doesnt like lunges, my shoulder doesnt like throwing, my back cant handle squats
  my wrist wont let me do push ups, i keep forgetting things since the match
  i cant think since the tackle, ive been off since i got knocked over
  ever since that game my leg isnt the same, since practice my foot is weird
  i get a bad feeling in my knee when i go down, my hip does this thing when i stand
  i have to stop because of my side, i had to sit out because of my ankle, my heel is bugging out
  my shin is tweaking
`;
