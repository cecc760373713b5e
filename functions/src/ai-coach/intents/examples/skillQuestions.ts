/** Wordings of questions about sport skills, by the id of the article that answers them. */
export const SKILL_QUESTIONS: Record<string, string> = {
  accuracy: `
    why do i miss so much, how do i make more shots, i cant aim, my shots go everywhere
    how do i hit where i want, my throws are wild, how do i score more baskets, i never make it in
    how do i get better at shooting, i cant make a shot, i missed everything today, my aim is so bad
    the ball never goes where i want`,
  consistency: `
    how do i do it the same every time, some days im good and some days im not
    why is it different each time, sometimes it works and sometimes it doesnt
    how do i be more reliable, my shots are so inconsistent, i make five then miss ten
    my swing is different every time, my serve is on and off`,
  basketball_arc: `
    how do i make 3 pointers, how do i shoot from deep, i cant reach the rim from far
    my shot is a line drive, i keep airballing, how do i shoot like curry
    i keep hitting the front of the rim, how do i hit 3s, my jumper is flat`,
  free_throws: `
    how do i make my free throws, im bad at the foul line, what should my free throw routine be
    i brick every free throw, tips for foul shots`,
  ball_handling: `
    how do i dribble better, i keep losing the ball, how do i dribble without looking
    how do i cross people, how do i do a layup, my touch is heavy, how do i juggle the ball
    how do i get past defenders, how do i do skill moves, i miss easy layups
    i always dribble off my foot, they keep stealing it from me, i cant dribble with my head up
    my handles are trash`,
  passing: `
    how do i pass better, my passes get stolen, i keep dropping the ball, how do i catch fly balls
    how do i bump, how do i set the ball, how do i field grounders, i cant catch
    i cant catch anything, my passes are bad, the ball bounces off my arms when i pass
    i shank every serve receive`,
  defense: `
    how do i guard someone, people keep getting past me, how do i block shots, how do i get rebounds
    how do i steal the ball, how do i be a better goalie, how do i lock someone up
    everyone blows by me, i keep fouling, i get crossed a lot, i keep getting scored on`,
  soccer_shot: `
    my shots go over the goal, how do i curve it, how do i take a penalty, how do i shoot top corner
    what part of my foot do i kick with, how do i score more goals, how do i keep my shot down
    how do i do a knuckleball`,
  batting: `
    how do i hit the baseball, i keep striking out, i swing late, i only hit pop flies
    how do i hit dingers, how do i hit line drives, i cant hit fast pitching, how do i get more hits
    i swing and miss, i cant hit the ball, i never make contact at bat
    i whiff every pitch in softball, im in a slump at the plate, i hit everything on the ground`,
  pitch_count: `
    how many pitches can i throw, can i throw a curve at my age
    how long should i rest after pitching, how do i take care of my arm
    can i pitch two days in a row`,
  serving: `
    my serve goes in the net, i cant get my serve over, how do i serve overhand
    my serves keep going out, i keep double faulting, how do i get aces, how do i serve better
    i miss all my serves, my toss is all over the place, i cant serve, my serve doesnt reach
    my serve hits the ceiling, i can only serve underhand`,
  spiking: `
    how do i spike, i spike into the net, when do i jump for a spike, how do i hit it down
    what are the approach steps, i keep getting blocked, how do i time my hits`,
  racket_spin: `
    how do i put spin on it, my backhand is bad, how do i keep a rally going, how do i volley
    my forehand flies long, how do i hit with topspin`,
  golf_contact: `
    i keep slicing, i hit the ground before the ball, how do i putt better, my drives go right
    i top the ball, how do i hit my driver straight`,
  running_pace: `
    how do i run a faster mile, i start too fast and slow down, how do i pace a race
    how do i train for a 5k, should i land on my heels or toes when i run, how do i run the 800
    tips for the pacer test`,
  first_push_up: `
    i cant do one push up, how do i get my first push up, how do i do more push ups
    push ups are too hard, are knee push ups ok, how do i do a pull up`,
  squat_stance: `
    how wide should my feet be, where do i put my feet, should my toes point straight
    are my feet too close together, how should i stand, should my legs be wider
    which way do my feet face`,
  knees_over_toes: `
    can my knees go past my toes, is it bad if my knees go over my feet
    my knees go in front of my toes, should my knees stay behind my toes`,
  heel_lift: `
    my heels come off the ground, i go up on my toes, i cant keep my feet flat
    why do my heels pop up, i end up on my tiptoes, should my feet stay flat, i go on my tippy toes
    my heels wont stay down, my feet lift up when i go down`,
  turns: `
    how do i do better turns, how do i remember my dance, how do i spot
    how do i learn a routine faster, how do i land a pirouette`,
  muscles_worked: `
    what is this exercise for, what are squats good for, what does this work out
    why do we do lunges, whats the point of squats, where should i feel it, do squats work your abs
    how do squats help me in basketball, what do planks do, are squats useful`,
};
