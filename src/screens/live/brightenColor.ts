const BRIGHTEST_CHANNEL = 224;

/** Keeps the hue of a `#RRGGBB` color and fixes its brightness: dark artwork would tint nothing. */
export function brightenColor(hexColor: string): string {
  const channels = [1, 3, 5].map(index =>
    parseInt(hexColor.slice(index, index + 2), 16),
  );
  const maxChannel = Math.max(...channels);
  const hexChannels = channels.map(channel => {
    const ratio = maxChannel === 0 ? 1 : channel / maxChannel;
    return Math.round(ratio * BRIGHTEST_CHANNEL)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${hexChannels.join('')}`;
}
