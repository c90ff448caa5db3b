const BRIGHTEST_CHANNEL = 224;
/** Below this saturation a color is a grey, and its hue is noise. */
const GREY_SATURATION = 0.12;
const MIN_SATURATION = 0.68;

/** Keeps the hue of a `#RRGGBB` color and makes it vivid: dark or pale artwork would tint nothing. */
export function brightenColor(hexColor: string): string {
  const channels = [1, 3, 5].map(index =>
    parseInt(hexColor.slice(index, index + 2), 16),
  );
  const maxChannel = Math.max(...channels, 1);
  const saturation =
    (Math.max(...channels) - Math.min(...channels)) / maxChannel;
  const gain =
    saturation < GREY_SATURATION ? 0 : Math.max(1, MIN_SATURATION / saturation);
  const hexChannels = channels.map(channel => {
    const ratio = 1 - (1 - channel / maxChannel) * gain;
    return Math.round(ratio * BRIGHTEST_CHANNEL)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${hexChannels.join('')}`;
}
