import { colors, gradients } from '../../src/ui/stylesheets/theme';

const MIN_CONTRAST_RATIO = 4.5;

const parseHexColor = color =>
  color.match(/\w\w/g).map(channel => parseInt(channel, 16));

const blendColor = (rgbaColor, background) => {
  const [red, green, blue, alpha] = rgbaColor.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + background[index] * (1 - alpha),
  );
};

// WCAG 2 relative luminance.
const getLuminance = channels => {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (lighter, darker) =>
  (getLuminance(lighter) + 0.05) / (getLuminance(darker) + 0.05);

test.each(['text', 'textSecondary', 'accent', 'success', 'danger'])(
  '%s is readable on a card over every background colour',
  token => {
    const ratios = gradients.background.colors.map(background =>
      getContrastRatio(
        parseHexColor(colors[token]),
        blendColor(colors.card, parseHexColor(background)),
      ),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
