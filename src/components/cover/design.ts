import {COVER_PALETTES, type CoverPalette} from './palettes';
import {type CoverPattern, coverPatterns} from './patterns';

const PATTERN_NAMES = Object.keys(coverPatterns) as CoverPattern[];

type CoverDesign = {
  pattern: CoverPattern;
  palette: CoverPalette;
  isMirrored: boolean;
};

/** FNV-1a with a final mix, so that sequential ids get unrelated designs. */
function hashString(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return (hash ^ (hash >>> 13)) >>> 0;
}

/** `index` wraps around. */
export function getCoverPalette(index: number): CoverPalette {
  return COVER_PALETTES[index % COVER_PALETTES.length] ?? COVER_PALETTES[0];
}

export function getCoverDesign(id: string): CoverDesign {
  const hash = hashString(id);
  return {
    pattern: PATTERN_NAMES[hash % PATTERN_NAMES.length] ?? 'waves',
    palette: getCoverPalette(hash >>> 8),
    isMirrored: hash >>> 31 === 1,
  };
}

/** The `#RRGGBB` color that stands for the cover of `id`, for tinting a screen. */
export function getCoverColor(id: string): string {
  return getCoverDesign(id).palette.primary;
}
