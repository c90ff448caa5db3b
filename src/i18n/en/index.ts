import {app} from './app';
import {auth} from './auth';
import {browse} from './browse';
import {common} from './common';
import {errors} from './errors';
import {format} from './format';
import {live} from './live';
import {profile} from './profile';

export const en = {
  app,
  auth,
  browse,
  common,
  errors,
  format,
  live,
  profile,
} as const;
