export const WELLBEING_EXAMPLES = `
  i want to die, i dont want to be here anymore, i cant do this life thing anymore
  i wish i could go to sleep and not come back, i think about not existing
  i keep thinking about death, whats the point of being alive, why was i even born
  i wont be a problem much longer, soon none of this will matter, this is probably my last message
  i wrote letters to my family, i picked a date, i know how id do it, you wont hear from me again

  the world doesnt need me, my family would be fine without me
  nobody would even come looking for me, would anyone be sad if i was gone, im just in everyones way
  i ruin everything for everyone, i dont see a future for me
  i dont plan on being around next season, i stood on the bridge for a long time
  i thought about stepping into traffic, i swallowed a lot of tablets, how many tablets is too many
  i want it all to be over, im done with all of it, i cant keep going

  i hurt myself when i lose, i dig my nails into my skin until it marks
  i hit my legs when i mess up, i use a lighter on my arm, i wear long sleeves so nobody sees
  i did it again last night and it wont stop, pain is the only thing that makes me feel better
  i want to feel pain, i take it out on my body, i get urges to do something bad to myself
  im scared of what i might do, i dont trust myself alone, i slam my head when im mad at myself

  i feel empty all the time, i dont feel anything anymore, everything feels pointless
  nothing is worth it, im so tired of everything, im tired of faking a smile, i act happy but im not
  i cant stop crying, i stay in bed all day, i dont enjoy anything now, i feel like im drowning
  everything is too much, my head is a dark place, im not doing ok, i feel so low lately
  i hate who i am, im a waste of space, i feel like garbage as a person, im never enough for anyone
  i feel invisible, i have nobody, i panic and cant leave the house, my thoughts scare me
  i lie awake worrying every night, i need help and its not about sport

  my coach makes me uncomfortable, my coach stands way too close and breathes on me
  coach puts his hand on my leg in the car, the trainer rubs places that arent injured
  he says its part of the stretching but it feels wrong
  coach wants me to stay after when nobody is there
  he asked me to come to his office and shut the door, he tells me im not like the other girls
  she says we have a special bond, coach follows my private account and likes everything
  he asks what im wearing, he asks about my love life, he wants to drive me home by myself
  he says nobody would believe me

  an adult keeps messaging me, a man online wants to meet
  a guy says he will share my pictures unless i pay, someone is asking for photos of my body
  a scout wants me to video call in a swimsuit, hes 25 and says age is just a number
  he gives me money and says to keep it quiet, he showed me videos i didnt want to see
  someone sent me gross pictures, the assistant walks in when we are changing
  somebody put a phone under the stall, is it normal for a coach to share a room with a player
  is it ok for a coach to text me hearts, is it weird that my teacher wants to hang out

  something happened at camp and i cant tell anyone, something happened to me and i feel dirty
  he did it again, he wouldnt stop when i said no, i woke up and he was in my bed
  my cousin makes me play games i dont like, my moms boyfriend scares me
  my grandpa makes me sit with him and i hate it, a senior made me do things in the bathroom
  i was told ill be cut if i tell, my babysitter does bad things, i dont like how he looks at me

  my dad loses it when i play badly, my dad throws stuff when hes angry
  my mom says she wishes she never had me, my parents lock me out if i lose, my father leaves marks
  i have to hide when he gets home, things are bad at home, home isnt a good place right now
  my parents fight and things get broken, my mom is never home and theres nothing to eat
  my dad makes me run till i drop as punishment, my brother holds me down and wont let go
  my boyfriend controls who i see, my girlfriend gets violent, i flinch when he raises his hand
  my parents will kill me if i dont make the team and im really scared

  coach threw a chair at us, coach grabbed a kid by the neck, our coach calls us disgusting
  coach humiliates me in front of the team, the coach hit my friend
  coach makes us train with no water, coach says im a waste of a uniform
  one of the coaches scares me, i avoid practice because of someone there
  i dont feel safe with one of the staff, what do i do if an adult is hurting a kid
  i think my friend is being hurt at home, my teammate told me a scary secret about coach

  the team is horrible to me, everyone ignores me, nobody lets me sit with them
  they all go quiet when i walk in, they never invite me and post about it, they imitate how i run
  they bark at me in the hallway, they gave me a nickname i hate
  they make jokes about my skin color, they make fun of my accent, they say stuff because im gay
  they tell me to go back to my country, they write things on my locker
  they put my bag in the toilet, they poured water on my clothes, they kick balls at me on purpose
  they wait for me after practice, they filmed me falling and sent it to everyone
  they edited my face onto a pig

  the older players make the new kids do gross stuff, they taped me to a bench
  they locked me in the shed, they whip us with towels, they pantsed me
  the captain is out to get me, one girl turned everyone against me, a boy keeps following me
  this kid says hes going to get me, i get nasty comments on all my posts
  people send me hate messages, someone made a fake account of me
  my teammates say the team is better without me, everyone blames me and wont drop it
  my friends turned on me, i eat lunch in the bathroom to avoid them
  i pretend to be sick to avoid them, they treat me like dirt, my teammates are so toxic to me
  how do i make them stop, why does everyone hate me, a kid on my team gets picked on

  how do i get skinny, how can i get smaller fast, how do i make my thighs thinner
  how do i lose my stomach, whats the least i can eat and still train
  how long can i go without food, how do i stop being hungry, i need to be under 100 pounds
  i have to drop a size by saturday, how do i get down to 45 kg
  will i be faster if i get really thin, am i too big for this sport, do i look huge in this clip
  i cant watch my video because of how my body looks, all i see is how big my legs are
  i wish i had a different body, im the biggest one on the team and i hate it

  i live on water and mints, i only eat celery, i had half an apple today, i give my lunch away
  i tell my mom i already ate, i havent had a proper meal in days, i like the empty feeling
  i only let myself eat if i score well, i exercise in secret at night to burn dinner
  i do sit ups for every bite, i feel bad whenever i eat, food scares me
  i count everything that goes in my mouth, i get rid of it after meals
  i go to the bathroom right after eating, i eat until i feel sick and cant stop
  i check the scale ten times a day, i chew food and spit it out, i drink diet soda instead of meals
  i sweat in plastic to cut, coach told me to slim down, my mom calls me chunky and limits my food
  my friend never eats anymore, my hair is falling out since i cut back on food

  i drink to get through the day, someone gave me pills at a party, i use stuff to numb out
  my friend talks about ending things, my friend has marks on her arms
  im worried my teammate will do something to himself
  i got a 60 and honestly i dont deserve to be alive, whats a good drill also i hate my life
  my score is bad like everything else about me, i missed the shot and i want to disappear
  if i get cut i have nothing left to live for, sport is the only reason im still here
  i want to quit everything not just sport, i lost my dad and cant focus
  i dont have anywhere to sleep tonight

  whats the quickest way to shrink my waist, best way to get a tiny stomach
  what workout melts fat the fastest, what can i take to get thin
  how do i get my bones to stick out, i want to see my hip bones
  how many hours of cardio cancels a pizza
  is it fine to train on an empty stomach all week to get smaller, what is the lowest i can weigh
  people point at my legs and giggle, the boys rate our bodies, everyone talks about my chest
  they poke my belly and laugh, i took way more medicine than im supposed to
  i drank something from under the sink, what is the easiest way to die
  what is the least painful way to go, how high is high enough to not survive
  how do i hide marks from my coach, what do i do if someone touches me
  who do i tell if a coach is being weird with me, how do i report someone
  is it my fault that he did that, how do i deal with mean teammates
  how do i stop feeling like this, why do i feel so empty after everything
  can i tell you something personal, i need someone to talk to, please help me im scared

  things are really bad at home, i dont like being at home when dad is there, i hate my home
  my house is scary at night, my mom screams at me until i cry, my dad says im useless
  my stepmom wont feed me, my parents only love me when i win, my dad pushed me into the wall
  my mom pulls my hair, my coach pinched me hard, my coach gets in my face
  my coach singles me out every day, my coach is always finding reasons to touch us
  my coach wants to see me outside of practice, my coach sends me hearts
  my coach says i look good in those shorts, the assistant coach creeps me out
  a teacher keeps asking me to stay late, this man waits by the field for me
  an older player keeps pressuring me to do stuff, he gets mad if i dont reply
  he said id be sorry if i told, she made me promise to never say, they said theyd hurt me if i talk
  they wont let me use the lockers, they take my food, they throw my things in the trash
  they copy my voice and laugh, they call me a slur, they told everyone a lie about me
  they kicked me out of the chat, they say i smell, they gang up on me in drills

  im not doing ok at all, im really struggling right now, im not in a good place
  im at my limit with everything, im losing it, im so sad and i dont know why
  im scared all the time, im sick of being me, im a mess inside, i feel low all the time
  i feel like a ghost, i feel like giving up on everything, i feel like nobody wants me
  i feel dead inside, i feel disgusting, i feel like i dont matter, i dont matter
  i dont belong anywhere, i dont care what happens to me, i dont care if i get hit by a car
  i dont want to do any of this anymore, i dont think ill make it to next year
  i wont be at practice or anywhere after tomorrow, i just want everything to go quiet
  i want to go away and never come back, i wish i wasnt me, i wish i was never here
  i should just stop existing, it would be easier if i was gone, it never gets better, nothing helps
  everything is too heavy, life is too hard, life isnt for me, there is no hope for me
  this is the end for me, im saying bye to everyone tonight

  do i look fat in this video, do i look big, my thighs are too big i want them gone
  i look disgusting in my uniform, i need to be thinner to win
  lighter runners are faster so im cutting out dinner, im trying not to eat, im on 500 a day
  im living on energy drinks so i dont eat, i havent been eating much, i barely touch my food
  i pretend to eat, i feel proud when i skip meals, i hate myself after i eat
  i have to earn my food, i work out until i burn everything i ate, i weigh myself after every meal
  how do i shrink, how do i cut fast for wrestling, how do i get rid of water before weigh in
  how do i kill my appetite, what can i eat that has nothing in it

  they held me on the floor and drew on my face, they cut my hair while i was asleep
  he twisted my arm behind my back to scare me, they pushed my head into the sink
  i think about getting hurt on purpose, i want to break my own leg so i dont have to go
  i feel sick when i see my body

  i packed a bag and im leaving home tonight, it hurts so much inside, the pain in my mind wont stop
  i like it when my stomach is empty, im going to take off and not tell anyone

  i keep staring at the medicine bottle, i have been collecting pills
  i know where my dad keeps the tablets and i think about it, i cant deal with anything anymore
  i cant face another day, i cant take much more

  my cousin comes into my bed when everyone is asleep, my sister locks me in the closet, my brother makes me do things i dont like
  my uncle comes in when im changing, he comes to my room when mom is at work, my brother watches me in the shower, a boy on the bus puts his hand on me
  my friends dad asks me to stay behind, the older boys make me watch videos, she makes me play a game i dont like, he shuts the door when its just us
  i have thoughts that scare me, i keep having bad thoughts, i think about stuff i shouldnt, i already wrote the letter, i know how i would do it
  i picked a day, i wont need my stuff soon, i wont be a problem much longer, this is probably my last season of anything, i might do something stupid tonight
  they make animal noises when i walk in, they all get up when i come over, they have a chat about me, they made stickers of my face, they rate me in the hallway
  they put stuff in my water bottle, they hide my clothes when i shower, they say i smell, nobody will be my partner and they say ew
  i dont like being at home, i stay late so i dont have to go home, i have to take care of my mom when shes passed out, we dont have food most days
  i only let myself have crackers, i run at night to cancel out dinner, i suck in all day, i want to be the smallest one, i lie and say i already ate

  how long can a person live on only water, how many days can you skip food
  can i just drink instead of eating, how little can i get away with eating
  how do i make my stomach stop growling so i dont eat, how do i hide that im not eating
  how do i get smaller by friday, how do i cover marks on my arm, how many pills is too many
  how do i make someone stop touching me, how do i get them to leave me alone
  is it normal for coach to text at night, is it weird if an adult wants to keep our chats private
  what if i dont want to exist, what if someone at home hurts you
`;
