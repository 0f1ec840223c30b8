export interface ConversationSubject {
  subjectType: 'listing' | 'lostfound';
  subjectId: string;
  ownerId: string;
}

export function useOpenConversation(): {
  openConversation(subject: ConversationSubject): void;
  isOpening: boolean;
} {
  return { openConversation: () => {}, isOpening: false };
}
