import {
  getReactionId,
  reactionKindSchema,
  type ReactionKind,
} from '@clubform/domain/documents/feedback';
import type { Firestore } from 'firebase-admin/firestore';
import { DEMO_TEAM_ID, OTHER_DEMO_TEAM_ID } from './demoTeams';
import { buildComment, buildPost } from './documentBuilders';
import { getPastDate, getPastTimestamp } from './pastTimes';

/** People are named by first name. A post shows its author's latest clip, if they have one. */
interface DemoPost {
  author: string;
  ageDays: number;
  body: string;
  reactions: Partial<Record<ReactionKind, string[]>>;
  comments: [author: string, body: string][];
}

const DEMO_POSTS: DemoPost[] = [
  {
    author: 'maya',
    ageDays: 0,
    body: 'Finally hitting depth on every rep. Chest is next.',
    reactions: { fire: ['dana', 'jun', 'priya'], muscle: ['leo', 'jun'], like: ['priya'] },
    comments: [
      ['jun', 'That last set looked so much smoother!'],
      ['dana', 'Big step from a month ago. Keep your eyes up on the last rep.'],
    ],
  },
  {
    author: 'dana',
    ageDays: 1,
    body: 'Great energy in the shooting drill. Film five free throws from the side before our next practice.',
    reactions: { fire: ['maya', 'leo'], like: ['jun', 'priya', 'leo'], clap: ['priya'] },
    comments: [['leo', 'On it, coach.']],
  },
  {
    author: 'priya',
    ageDays: 1,
    body: 'Lunges after scrimmage. Rep 2 got away from me.',
    reactions: { clap: ['maya', 'dana'] },
    comments: [],
  },
  {
    author: 'alex',
    ageDays: 2,
    body: 'Footwork and lunges before the match.',
    reactions: { like: ['sofia'] },
    comments: [],
  },
  {
    author: 'leo',
    ageDays: 3,
    body: 'Did not know my hips drop when I get tired. Planks this week.',
    reactions: { muscle: ['maya', 'jun'] },
    comments: [['maya', 'I can join you on Tuesday.']],
  },
];

/** The backend's triggers derive the counts and notifications from these documents. */
export async function seedPosts(db: Firestore, latestVideoIds: Map<string, string>): Promise<void> {
  const batch = db.batch();
  for (const [postIndex, { author, ageDays, body, reactions, comments }] of DEMO_POSTS.entries()) {
    const team_id = author === 'alex' ? OTHER_DEMO_TEAM_ID : DEMO_TEAM_ID;
    const post = buildPost({
      team_id,
      author_id: `demo-${author}`,
      body,
      video_id: latestVideoIds.get(author) ?? null,
      practiced_on: getPastDate(ageDays),
      created_at: getPastTimestamp(ageDays, 45 + postIndex),
    });
    batch.set(db.doc(`posts/${post.id}`), post);

    const target = { team_id, target_type: 'post', target_id: post.id } as const;
    for (const kind of reactionKindSchema.options) {
      for (const name of reactions[kind] ?? []) {
        const reaction = { ...target, user_id: `demo-${name}`, kind };
        batch.set(db.doc(`reactions/${getReactionId(reaction)}`), reaction);
      }
    }
    for (const [index, [name, text]] of comments.entries()) {
      const created_at = getPastTimestamp(ageDays, 30 - index * 10);
      const comment = buildComment({
        ...target,
        author_id: `demo-${name}`,
        body: text,
        created_at,
      });
      batch.set(db.doc(`comments/${comment.id}`), comment);
    }
  }
  await batch.commit();
}

export async function seedCoachFeedback(db: Firestore, videoId: string): Promise<void> {
  const comment = buildComment({
    team_id: DEMO_TEAM_ID,
    target_type: 'video',
    target_id: videoId,
    author_id: 'demo-dana',
    body: 'This is the moment: your chest drops as you tire. The first two reps are the model.',
    t_sec: 6.6,
    created_at: getPastTimestamp(0, 15),
  });
  await db.doc(`comments/${comment.id}`).set(comment);
}
