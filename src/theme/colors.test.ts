import {colors} from '.';

function parseHex(color: string) {
  return [...Buffer.from(color.slice(1), 'hex')];
}

/** WCAG 2 relative luminance. */
function computeLuminance(channels: number[]) {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const surface = colors.surface.match(/[\d.]+/g)!.map(Number);
const lightestCard = parseHex(colors.backgroundBottom).map(
  (channel, index) => channel + surface[3] * (surface[index] - channel),
);

test.each(['textPrimary', 'textSecondary', 'primary', 'success', 'warning', 'danger'] as const)(
  '%s has a contrast of at least 4.5 on the lightest card',
  name => {
    const contrast =
      (computeLuminance(parseHex(colors[name])) + 0.05) / (computeLuminance(lightestCard) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  },
);
