import { formatCount } from '../../../../domain/text';

export function formatFollowerCount(followerCount: number): string {
  return followerCount === 0 ? 'No followers yet' : formatCount(followerCount, 'follower');
}
