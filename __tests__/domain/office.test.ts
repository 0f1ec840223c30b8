import fc from 'fast-check';
import { defineOfficeInput, parseEmergencyNumber } from '../../src/domain/office';

describe('parseEmergencyNumber', () => {
  it.each([
    ['911', '911'],
    ['9-1-1', '911'],
    ['000', '000'],
    ['15', '15'],
    ['116 117', '116117'],
    ['(202) 555-0199', '+12025550199'],
  ])('parses %j as %j', (text, expected) => {
    expect(parseEmergencyNumber(text, 'US')).toBe(expected);
  });

  it.each(['9', '555-0199', 'front desk', '+911'])('rejects %j', text => {
    expect(parseEmergencyNumber(text, 'US')).toBeNull();
  });

  it('returns only numbers that parse to themselves', () => {
    const property = fc.property(fc.stringMatching(/^\+?[\d .-]{0,14}$/), text => {
      const parsed = parseEmergencyNumber(text, 'US');
      return parsed === null || parseEmergencyNumber(parsed, 'US') === parsed;
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('defineOfficeInput', () => {
  const schema = defineOfficeInput('US');

  it('accepts blank fields', () => {
    const input = schema.validateSync({ officePhone: ' ', emergencyPhone: '', officeHours: '\n' });

    expect(input).toEqual({ officePhone: '', emergencyPhone: '', officeHours: '' });
  });

  it('rejects a short code as the office phone', () => {
    expect(schema.isValidSync({ officePhone: '911' })).toBe(false);
  });
});
