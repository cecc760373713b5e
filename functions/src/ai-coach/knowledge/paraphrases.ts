/** Questions that the responders recognize, each with other ways to ask it. */
export const PARAPHRASES: Record<string, string> = {
  'what should i fix first': `
    what is the top thing, what is the key thing, what matters most, what is costing me, what lets me down
    what is letting me down, where am i going off, what did i do badly, what was bad, what is off
    what is not working, what needs attention, what stands out, what should i know, what would help most
    what is stopping me, what is the quickest win, what is the easiest thing to sort out, what now
    where do i go from here, how do i take it further, what would a coach tell me, coach me, what should i avoid
    what do i struggle with, what am i bad at, what could go up, how do i sharpen it, how do i polish it
    what is the takeaway, what is the lesson, why does it look awkward, why does it feel awkward`,
  'what went well': `
    what did i get right, what did i ace, what did i crush, which part was good, which parts are fine
    what is already good, what is solid, what was in range, what passed, where did i shine, what stood out as good
    what is going right, say something nice, give me some praise, what are the highlights, what can stay the same
    what do i not need to worry about, was any of it good, what worked`,
  'why this score': `
    what pulled it down, what dragged it down, why not higher, why so low, why not full marks, how do i get to ninety
    what did i get, what is my mark, what is my result, how do i max it out, why did you give me that`,
  'how did i do': `
    how was that, how does it look, give me the rundown, give me the gist, what is the big picture, did i do alright
    am i on the right track, was it a good one, how would you describe it, tell me about this clip, what does it show
    judge me, assess this, evaluate my movement, did i pass, is it passable, do i have potential`,
  'what are my measurements': `
    list everything you measured, list what you checked, show me the data, give me the details, what are the values
    what are the targets, what ranges should i hit, what do you look for, what things get checked`,
  'am i improving': `
    is it going up, am i going backwards, is the practice paying off, is it working, how far have i come
    any change from earlier, compare with my old ones, am i getting anywhere, is it my best yet`,
  'compare my reps': `
    did i stay consistent the whole time, did i keep it up, did they all look alike, did i fall off, did i last
    did i start well and finish badly, how did it change through the clip, were they even, did i hold my shape throughout`,
  'give me a drill': `
    give me something to do, give me some homework for this, how do i train that, what can i do about it, give me an activity
    what moves help, how can i rehearse this, what can i do in ten minutes, set me a task`,
  'make a plan': `
    what do i do on which day, map out my days, organize my training, lay out the next two weeks, what should my month look like`,
  'how do i get more power': `
    how do i throw faster, how do i pitch faster, how do i serve faster, how do i swing faster, how do i kick it farther
    how do i shoot harder, how do i smash harder, how do i spike harder, how do i get more distance, how do i put more on it
    my throw is weak, my kick is weak, my serve is slow`,
  'how do i build stamina': `
    i run out of energy, i fade late in games, i am wiped by half time, i cant keep up, how do i keep going longer`,
  'is this chat private': `
    can other people read this, is anyone reading this, will anyone find out what i asked, is this just between us, who has access`,
};
