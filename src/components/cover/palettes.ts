export type CoverPalette = {
  background: string;
  primary: string;
  secondary: string;
};

export const COVER_PALETTES = [
  {background: '#08283F', primary: '#17C3B2', secondary: '#E8FFFB'},
  {background: '#B8251D', primary: '#F9B42D', secondary: '#24120E'},
  {background: '#1B0D45', primary: '#7C5CFF', secondary: '#FF8AD8'},
  {background: '#3B0F5C', primary: '#FF6B4A', secondary: '#FFD36B'},
  {background: '#071D4A', primary: '#2F86FF', secondary: '#FFD98A'},
  {background: '#16301F', primary: '#A6DC3F', secondary: '#F4F6EE'},
  {background: '#1F4D3A', primary: '#F2642D', secondary: '#F1E8D2'},
  {background: '#1E1450', primary: '#FF4F9A', secondary: '#5BE7EA'},
  {background: '#F3DDB3', primary: '#E2452B', secondary: '#1E2A4A'},
  {background: '#1B38C4', primary: '#FF8FB1', secondary: '#FFF1D6'},
  {background: '#38170A', primary: '#FF8A1F', secondary: '#FFE9C2'},
  {background: '#5E0F33', primary: '#FF6F85', secondary: '#FFE0B5'},
] as const satisfies readonly CoverPalette[];

export const MUTED_DARK_PALETTE: CoverPalette = {
  background: '#22252C',
  primary: '#4B505A',
  secondary: '#767C88',
};

export const MUTED_LIGHT_PALETTE: CoverPalette = {
  background: '#A4A9B3',
  primary: '#CDD1D8',
  secondary: '#EEF0F3',
};
