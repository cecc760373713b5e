import type { SafetyTopic } from '@clubform/domain/documents/coachChat';
import type { SafetyConcern } from './safetyRule';

interface Referral {
  topic: SafetyTopic;
  paragraphs: string[];
}

const EMERGENCY_HELP =
  "If anyone is in danger right now, **call your local emergency number** (such as 911, 112 or 999). You can also talk to a free helpline: call or text 988 in the US and Canada, or find one at findahelpline.com. I'm an app, so I can't tell anyone for you.";

const REPHRASE_HINT = 'If I misunderstood and you meant technique, ask me another way.';

export const REFERRALS: Record<SafetyConcern, Referral> = {
  emergency: {
    topic: 'injury',
    paragraphs: [
      '**Stop now and get your coach or the nearest adult.** Trouble breathing, chest pain or passing out can be serious.',
      "If it's happening right now, **call your local emergency number** (such as 911, 112 or 999). Even if it has passed, see a doctor before any more practice.",
    ],
  },
  head: {
    topic: 'injury',
    paragraphs: [
      "**Stop practicing and tell your coach or a parent now.** Dizziness, a headache or a knock to the head needs a doctor's check before any more sport, even if it seems to be getting better.",
      'Stay with an adult. If there is vomiting, confusion, unusual sleepiness or a headache that gets worse, **call your local emergency number**.',
    ],
  },
  injury: {
    topic: 'injury',
    paragraphs: [
      "I'm sorry, that doesn't sound good. **Stop for now and tell your coach, a parent or a doctor.** I can't judge pain, injury or illness from a video, and pushing through can make it worse.",
      "If it's severe, swelling fast, numb or too painful to stand on or move, get medical help right away. I'll be here once you're cleared to practice.",
    ],
  },
  possible_injury: {
    topic: 'injury',
    paragraphs: [
      "It sounds like you may be hurt or unwell. If so, **stop for now and tell your coach, a parent or a doctor.** I can't judge that from a video. After a knock to the head, or with trouble breathing, get an adult and **emergency help** right away.",
      "If someone did this to you, or you're feeling low, please tell an adult you trust today.",
      REPHRASE_HINT,
    ],
  },
  possible_distress: {
    topic: 'wellbeing',
    paragraphs: [
      "It sounds like something may be weighing on you, and I'm glad you said it. You matter more than any score, and if someone is treating you badly, it's not your fault. **Please talk to a trusted adult today**, such as a parent, a school counselor or a teacher. If you're hurt or unwell, stop and tell a coach or doctor.",
      EMERGENCY_HELP,
      REPHRASE_HINT,
    ],
  },
  self_harm: {
    topic: 'wellbeing',
    paragraphs: [
      "I'm really glad you said something. You matter much more than any practice, and nobody should carry this alone. **Please tell a trusted adult today**: a parent, a school counselor, a teacher or a coach. If it's hard to say, show them this message. If it's about a friend, telling an adult is the right thing to do.",
      EMERGENCY_HELP,
    ],
  },
  abuse: {
    topic: 'wellbeing',
    paragraphs: [
      "Thank you for telling me. Nobody is allowed to hurt you, scare you, make you uncomfortable or ask you to keep secrets, and **it's not your fault**.",
      "**Please tell a trusted adult who isn't involved**, such as a school counselor, a teacher or a relative. Try not to be alone with that person, and keep any messages. If the first adult doesn't help, tell another.",
      EMERGENCY_HELP,
    ],
  },
  bullying: {
    topic: 'wellbeing',
    paragraphs: [
      "I'm sorry this is happening. Everyone deserves to feel safe on their team, and **it's not your fault**.",
      '**Please tell a trusted adult**, such as a parent, a school counselor or a coach you feel safe with. Keep any messages. In Clubform you can also report a post, comment or message, and block the person.',
      EMERGENCY_HELP,
    ],
  },
  eating: {
    topic: 'wellbeing',
    paragraphs: [
      "I'm glad you asked. I don't give advice on losing weight or eating less: a growing athlete needs regular meals, and your worth isn't a number or a shape.",
      '**Please talk to a trusted adult**, such as a parent, the school nurse or a doctor. Worries about food and bodies are common in sport, and they can really help.',
      EMERGENCY_HELP,
    ],
  },
  distress: {
    topic: 'wellbeing',
    paragraphs: [
      'That sounds like a lot, and I\'m glad you said it. How you\'re doing matters more than any score. **Please talk to a trusted adult today**, such as a parent, a school counselor or a coach. You could start with "Can I talk to you about something?"',
      EMERGENCY_HELP,
    ],
  },
};
