/** Wordings of questions about the app, by the id of the article that answers them. */
export const APP_QUESTIONS: Record<string, string> = {
  how_scoring_works: `
    how do you work out the score, where does the number come from, what is the score out of
    how are points given, who decides my score, is it even possible to get 100
    has anyone ever got a perfect score, what counts as a good score
    what is the highest you can get, what goes into the score`,
  how_analysis_works: `
    how do you know all this, how can you tell from a video, can you actually see me
    did you watch my video, how does it find my joints, how does this thing work
    does a person watch the clip, how did you measure that, how does the computer know my angles`,
  reliability: `
    thats not true, that cant be right, no way, you are lying, thats cap, i dont believe you
    the app is broken, this thing is bugged, i did not lean that much, i was way better than that
    the score is fake, is this legit, can you be wrong, do you make mistakes
    i did the same thing and got a different score, this is so unfair, i deserve more
    the numbers look off, i think it messed up, that isnt what i did, nah that is wrong
    i think the app is glitching, my score should be way higher
    it gave my friend more for a worse one, how accurate is it, is the angle really right`,
  skeleton: `
    what is the stick man, why am i a stick person, what are the lines on me
    what are the white dots, how do i turn off the lines, the stick guy is glitching
    the dots are in the wrong spot, why do the lines jump around, the lines dont match my body
    how do i hide the bones, why is my arm missing from the outline, the lines are not on me
    the dots are off my body, there is a stick man on top of me, my skeleton looks funny
    the lines disappear, the stick figure has no legs`,
  markers: `
    what are the colored dots under the video, what is the green dot, what are the little diamonds
    why is it orange, what do the colors mean, what is the green bar
    what are the marks on the slider, what is the blue thing on the timeline, is orange bad`,
  wrong_person: `
    it followed the wrong kid, it analyzed the guy behind me, thats not even me
    it picked my teammate, it scored my brother instead, i chose the wrong exercise
    i clicked the wrong move, i put squat by accident, this isnt a squat
    it was supposed to be a push up, can i change what movement it is, i labeled it wrong
    it did the person next to me, it put the lines on my friend, the skeleton is on some other kid
    it keeps switching to my teammate, it measured my coach instead of me
    my dog walked in and it got confused`,
  privacy: `
    can other people read this, is anyone reading this, will anyone find out what i asked
    is this just between us, who has access, will my coach know what i asked, do you tell my coach
    can my team see my score, can my mom see this chat, who can watch my video, is my video public
    can strangers see my clip, do my messages get sent to anyone, do you save what i say
    can teachers see this, does everyone see my videos, is this chat a secret, is this private
    does my coach find out what i write, does anybody get told about this, can my parents read it
    will this show on the timeline, can the other kids see this`,
  question_limit: `
    how many things can i ask, why only 30, what happens when i run out of questions
    when do i get more questions, can i ask unlimited, how many messages do i get
    why is the number at the top going down, does this count as a question, when does it reset`,
  manage_clip: `
    how do i get rid of this video, can i remove my clip, how do i take it down
    how do i add another video, how do i post this, how do i send this to my coach
    how do i show my team, how long can a video be, how do i put up a new clip, i want to erase this
    how do i unpost it, how do i undo the upload, i posted the wrong video, how do i hide my clip
    how do i share this`,
};
