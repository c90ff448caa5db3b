import {common} from './common';
import {errors} from './errors';
import {format} from './format';

export const en = {
  common,
  errors,
  format,
} as const;
