import { MAX_MENTION_COUNT, type Mention } from '../../../../domain/mention';

export function getMentionHint(mentions: Mention[]): string {
  return mentions.length > MAX_MENTION_COUNT
    ? `Only the first ${MAX_MENTION_COUNT} mentions will notify someone.`
    : 'Type @ to mention a neighbor.';
}
