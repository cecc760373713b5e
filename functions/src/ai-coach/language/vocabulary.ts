function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** The preferred corrections of a misspelled word, highest priority first. */
export const PRIORITY_WORDS = splitWords(`
  hurt hurts hurting pain painful ache aches aching achy sore swollen swelling sprain sprained
  strained twisted injury injured injuries bruise bruised bleeding broke broken fracture fractured
  dislocated popped numb tingling tingly throbbing dizzy dizziness lightheaded concussion concussed
  headache headaches migraine nausea nauseous vomit vomiting fainted unconscious blurry asthma
  inhaler breathe breathing cramp cramps blister tendonitis ibuprofen limping stomach
  suicide suicidal depressed depression anxiety anxious hopeless worthless overdose myself disappear
  bully bullied bullying bullies abuse abused abusive harass harassed harassing molested threatened
  threatens uncomfortable inappropriate touches touched touching scared lonely embarrassed
  starve starving anorexia anorexic bulimia bulimic laxatives calories skinny skinnier weight eating
  knee knees elbow elbows shoulder shoulders ankle ankles wrist wrists hip hips head back chest neck
  arm arms leg legs feet foot trunk torso hamstring hamstrings achilles
  score drill drills exercise exercises practice improve improving improvement progress better
  first fix wrong good well best worst another strengths weakness mistake technique form posture
  balance depth deep tempo rhythm angle degrees straight forward landing release video camera film
  record analysis week plan schedule routine warm stretch stretches stretching flexibility
  squat squats lunge lunges plank sprint jump swing serve throw pitch shot kick consistent
  nervous confidence motivation measure measured accurate skeleton explain mean work should
`);

/** Correct words that the English word list lacks. */
export const EXTRA_WORDS = splitWords(`
  im ive id ill dont doesnt didnt cant couldnt wont wouldnt shouldnt isnt arent wasnt werent havent
  hasnt hadnt aint hes shes theyre youre thats theres lets ok yo sup hiya yep yup nah nope
  acl mcl pcl lcl ucl mri xray physio glute glutes quads hammy hammies abs reps pecs lats delts
  valgus flexion lockout countermovement overstride overstriding backswing downswing plyometrics
  plyos isometric mobility cardio burpees deadlift doms rpe pb pr ai app fps slowmo tryouts
  advil tylenol motrin aleve epipen osgood creatine preworkout ozempic sarms keto bmi lbs kg kcal cals
  unalive unaliving nudes sext sexting sexts sh ed sa vape vaping juul thinspo cyberbullying
  stepdad stepmom stepmum stepfather stepbrother mom mum dm dms dming insta instagram snapchat
  tiktok youtube discord fortnite minecraft roblox netflix xbox playstation iphone chatgpt anime
  duele duelen dolor lastime morir morirme matarme cortarme pega pegan golpea golpean toca tocan
  acoso acosa acosan adelgazar bajar peso mareo mareado mareada
  spain france china japan america europe africa mona lisa monday friday saturday sunday
  goated rizz takis robux skibidi gyatt jv bball tippy unpost crocs celsius jordans
  nba nfl mlb fifa lebron messi ronaldo meme bitcoin crypto wifi ouch ow owie owww
`);
