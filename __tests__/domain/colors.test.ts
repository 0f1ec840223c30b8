import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/presentation/constants/colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(palette) {
  const { text, secondaryText, primary, tones, urgent, inverse, overlay } = palette;
  const toneTexts = Object.entries(tones).map(([tone, pair]) => [`${tone} text`, pair.text]);
  const textColors = [...Object.entries({ text, secondaryText, primary }), ...toneTexts];
  return [
    ...['background', 'surface'].flatMap(ground =>
      textColors.map(([name, color]) => [`${name} on ${ground}`, color, palette[ground]]),
    ),
    ...Object.entries({ ...tones, urgent, inverse, overlay }).map(([name, pair]) => [
      `${name} text on its fill`,
      pair.text,
      pair.fill,
    ]),
    ['onPrimary on primary', palette.onPrimary, primary],
    ['primary on the info fill', primary, tones.info.fill],
  ];
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s theme', (_themeName, palette) => {
  it.each(listTextPairs(palette))('has a contrast of 4.5 for %s', (_name, text, ground) => {
    expect(getContrastRatio(text, ground)).toBeGreaterThanOrEqual(4.5);
  });

  it('has a contrast of 3 for field borders', () => {
    expect(getContrastRatio(palette.fieldBorder, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
