/** Wordings of questions about mindset, by the id of the article that answers them. */
export const MINDSET_QUESTIONS: Record<string, string> = {
  nerves: `
    i get nervous when people watch, how do i calm down before a game, i freeze up in matches
    what if i mess up tomorrow, i get butterflies, i freak out before races, how do i not choke
    im nervous about the game, how do i handle pressure, im so nervous for the tournament
    im scared ill miss, my stomach gets butterflies before i serve, i get scared to shoot in games
    i panic when i get the ball, im worried about tryouts`,
  confidence: `
    im so bad at this, i will never be good, im the worst on the team, how do i believe in myself
    im trash at basketball, that score makes me want to give up on squats, i dont think i can do it
    how do i be more confident, everyone is better at squats, i feel like im bad at basketball
    i feel like i suck at this sport, im just not good, maybe im not athletic
    i feel bad about my score, i dont trust my shot`,
  motivation: `
    i dont want to train, i dont feel like it today, practice is boring, im too lazy
    how do i make myself practice, motivate me, i would rather play on my phone
    how do i make it fun, do i really have to practice, i cant be bothered, squats are so boring
    do i have to, i dont want to do drills, im not in the mood, this is too much work
    i keep putting it off, im kind of over practicing`,
  focus: `
    i zone out in practice, i cant concentrate in games, i think too much when i play
    how do i lock in, how do i pay attention, my mind wanders, how do i get in the zone
    i space out in games, i keep daydreaming at practice, i forget the plays
    i get distracted by the crowd`,
  mistakes: `
    we lost today, i missed the winning shot, i played so bad today, how do i get over a mistake
    i get mad when i miss, i keep thinking about my error, i sold the game
    how do i stop getting tilted, we got destroyed, we lost by 30, i let in the winning goal
    i missed the last shot and we lost, i had the worst game, we keep losing`,
  goals: `
    what should my goal be, help me set a goal, what should i aim for this season
    how do i keep my streak, whats a good target for me`,
  game_day: `
    i have a game tomorrow, what do i do the night before a match, any tips for my tournament
    big race on saturday, how do i prepare for the final, game in an hour what do i do`,
  game_transfer: `
    i can do it in practice but not in games, why am i worse in real games
    it all goes away in a match, how do i use this in a game, i only play well in training`,
  selection: `
    will i make the team, how do i become a starter, im always on the bench
    how do i get more minutes, i never get to play, coach doesnt play me much
    how do i get on the first team, how do i get noticed at tryouts, can i go pro
    how do i get coach to pick me, can i play in college, i want to move up from the b team
    do you think ill make jv, will i make varsity, coach never subs me in, i sat the whole game
    i didnt make the travel team, i got cut from the team what do i work on, how do i get a spot`,
  comparison: `
    what did everyone else get, am i better than my friend, who has the best score on the team
    is that good for my age, whats the average, my teammate scored higher than me
    am i the best on my team, what would a pro get, what do most kids get, is there a leaderboard
    what did my friend get, did anyone get higher than me, my friend got 95, who got the highest
    am i above average`,
  coach_disagrees: `
    my coach said the opposite, who do i listen to you or my coach, my coach teaches it differently
    my dad says to do it another way, coach told me to lean more, thats not what my coach says
    a video on youtube said something else, my pe teacher says its wrong`,
  giving_feedback: `
    how do i help my friend get better, what should i comment on her video
    how do i tell my teammate without being rude, how do i be a good captain
    how do i teach this to my little brother, how do i explain it to my players`,
};
