import { pick } from '@/lib/random';

import { possibleReplies, rightReply } from '../../../tools/testing/player';

/** What a learner who is mostly right does next. */
export function nextEvent(session, random) {
  if (!session) return { type: random() < 0.5 ? 'startLesson' : 'learnMore' };
  const { step, feedback } = session;
  if (!step) return { type: 'leave' };
  if (feedback || step.kind === 'introduction') return { type: 'next', stepId: step.id };
  const reply = random() < 0.7 ? rightReply(step) : pick(possibleReplies(step), random);
  return { type: 'answer', stepId: step.id, reply, ms: 2000 };
}
