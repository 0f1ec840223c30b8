import { applyOutboxEvent } from '../../src/domain/outbox';

it("leaves another conversation's message pending when a message is refused", () => {
  const entries = [
    { id: 'first', conversationId: 'bike', status: 'pending' },
    { id: 'second', conversationId: 'lamp', status: 'pending' },
  ];

  const result = applyOutboxEvent(entries, { type: 'settled', id: 'first', status: 'refused' });

  expect(result.map(entry => entry.status)).toEqual(['refused', 'pending']);
});
