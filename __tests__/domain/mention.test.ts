import fc from 'fast-check';
import {
  anonymizeMentions,
  MAX_MENTION_COUNT,
  redactMentions,
  splitIntoSegments,
} from '../../src/domain/mention';
import { applyTextChange, findMentionQuery, insertMention } from '../../src/domain/mentionInput';
import { getResolvedText, isEditable, POST_LIMITS, replyInputSchema } from '../../src/domain/post';

const SEED = { seed: 3 };
const GREETING = { text: 'Hi @Sam Ortiz!', mentions: [{ userId: 'sam', start: 3, end: 13 }] };
const NAMESAKES = {
  text: '@Sam Ortiz @Sam Ortiz ',
  mentions: [
    { userId: 'first', start: 0, end: 10 },
    { userId: 'second', start: 11, end: 21 },
  ],
};
const anyText = fc.string({ unit: fc.constantFrom('@', ' ', 'S', 'a', '\n', '😀', 'ب') });
const anyMentions = fc.array(
  fc.record({
    userId: fc.constantFrom('a', 'b'),
    start: fc.integer({ min: -2, max: 12 }),
    end: fc.integer({ min: -2, max: 12 }),
  }),
);

function getMentionedTexts({ text, mentions }) {
  return mentions.map(({ start, end }) => text.slice(start, end));
}

function findQueryAtEnd(text) {
  return findMentionQuery({ text, mentions: [] }, text.length);
}

describe('findMentionQuery', () => {
  it.each([
    ['@', ''],
    ['Hi @ren', 'ren'],
    ['(@Sam O', 'Sam O'],
    ['你好@李', '李'],
    ['こんにちは＠田中', '田中'],
  ])('finds the name being typed in %j', (text, name) => {
    expect(findQueryAtEnd(text).name).toBe(name);
  });

  it.each(['write to sam@example.com', 'rené@example', 'meet @ 5', '@Sam\nnext', 'no sign'])(
    'finds nothing in %j',
    text => expect(findQueryAtEnd(text)).toBeNull(),
  );

  it.each(['Thanks @Li Wei!', '@Li Wei, w', '@李明，'])(
    'finds nothing after the punctuation in %j',
    text => expect(findQueryAtEnd(text)).toBeNull(),
  );

  it('finds nothing after a picked mention', () => {
    expect(findMentionQuery(GREETING, 13)).toBeNull();
  });

  it('ends at the cursor', () => {
    expect(findMentionQuery({ text: '@ren, hello', mentions: [] }, 4).name).toBe('ren');
  });
});

describe('insertMention', () => {
  const result = insertMention(
    { text: '@re and @Sam Ortiz', mentions: [{ userId: 'sam', start: 8, end: 18 }] },
    { start: 0, end: 3, name: 're' },
    { id: 'renee', displayName: 'Renée' },
  );

  it('completes the name with one space after it', () => {
    expect(result).toMatchObject({ text: '@Renée and @Sam Ortiz', cursorIndex: 7 });
  });

  it('moves the later mentions', () => {
    expect(getMentionedTexts(result).sort()).toEqual(['@Renée', '@Sam Ortiz']);
  });
});

describe('applyTextChange', () => {
  it('moves a mention when text is inserted before it', () => {
    const result = applyTextChange(GREETING, '😀 Hi @Sam Ortiz!', 0);

    expect(getMentionedTexts(result)).toEqual(['@Sam Ortiz']);
  });

  it('makes a mention plain text when part of its name is deleted', () => {
    expect(applyTextChange(GREETING, 'Hi @Sam Orti!', 13).mentions).toEqual([]);
  });

  it('keeps the namesake that was not deleted', () => {
    const { mentions } = applyTextChange(NAMESAKES, '@Sam Ortiz ', 0);

    expect(mentions).toEqual([{ userId: 'second', start: 0, end: 10 }]);
  });

  it('keeps a mention whatever is inserted at the cursor outside it', () => {
    const property = fc.property(anyText, fc.constantFrom(0, 3, 13, 14), (insertion, index) => {
      const newText = GREETING.text.slice(0, index) + insertion + GREETING.text.slice(index);
      expect(getMentionedTexts(applyTextChange(GREETING, newText, index))).toEqual(['@Sam Ortiz']);
    });

    fc.assert(property, SEED);
  });

  it('returns the new text, whatever the change', () => {
    const property = fc.property(anyText, anyText, fc.nat(20), (text, newText, cursorIndex) => {
      expect(applyTextChange({ text, mentions: [] }, newText, cursorIndex).text).toBe(newText);
    });

    fc.assert(property, SEED);
  });
});

it('splits any text into segments that join to the same text', () => {
  const property = fc.property(anyText, anyMentions, (text, mentions) => {
    const segments = splitIntoSegments({ text, mentions });
    expect(segments.map(segment => segment.text).join('')).toBe(text);
  });

  fc.assert(property, SEED);
});

it('ignores a mention that overlaps the previous one', () => {
  const mentions = [...GREETING.mentions, { userId: 'other', start: 3, end: 7 }];

  expect(splitIntoSegments({ ...GREETING, mentions })).toEqual(splitIntoSegments(GREETING));
});

it('ignores a mention whose range does not start with "@"', () => {
  const content = { text: 'Hi all', mentions: [{ userId: 'sam', start: 3, end: 6 }] };

  expect(splitIntoSegments(content)).toEqual([{ text: 'Hi all', userId: null }]);
});

it('drops a mention that the server did not resolve', () => {
  const { mentions } = getResolvedText({ ...NAMESAKES, mentionUserIds: ['second'] });

  expect(mentions).toMatchObject([{ userId: 'second' }]);
});

it("anonymizes one user's mention and moves the next", () => {
  expect(anonymizeMentions(NAMESAKES, 'first')).toEqual({
    text: '@Former resident @Sam Ortiz ',
    mentions: [{ userId: 'second', start: 17, end: 27 }],
  });
});

it('redacts the recipient as "you" and anyone else as "neighbor"', () => {
  expect(redactMentions(NAMESAKES, 'second')).toBe('@neighbor @you ');
});

describe('text input', () => {
  it('refuses only spaces and line breaks', () => {
    expect(() => replyInputSchema.validateSync({ text: ' \n ' })).toThrow('Write a reply.');
  });

  it('moves the mentions when it trims the text', () => {
    const input = { text: '\n @Li ', mentions: [{ userId: 'li', start: 2, end: 5 }] };

    expect(getMentionedTexts(replyInputSchema.validateSync(input))).toEqual(['@Li']);
  });

  it('leaves the mentions over the limit as plain text', () => {
    const mentions = Array.from({ length: MAX_MENTION_COUNT + 1 }, (_, index) => ({
      userId: `user${index}`,
      start: index * 4,
      end: index * 4 + 3,
    }));

    const input = replyInputSchema.validateSync({ text: '@Li '.repeat(mentions.length), mentions });

    expect(input.mentions).toEqual(mentions.slice(0, MAX_MENTION_COUNT));
  });
});

it.each([
  [POST_LIMITS.editWindowMs - 1, false, true],
  [POST_LIMITS.editWindowMs, false, false],
  [0, true, false],
])('isEditable at ageMs=%d with hidden=%s is %s', (now, hidden, expected) => {
  expect(isEditable({ createdAt: 0, hidden }, now)).toBe(expected);
});
