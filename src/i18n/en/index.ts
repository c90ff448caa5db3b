import {app} from './app';
import {auth} from './auth';
import {browse} from './browse';
import {common} from './common';
import {credits} from './credits';
import {discover} from './discover';
import {errors} from './errors';
import {format} from './format';
import {live} from './live';
import {profile} from './profile';
import {venue} from './venue';

export const en = {
  app,
  auth,
  browse,
  common,
  credits,
  discover,
  errors,
  format,
  live,
  profile,
  venue,
} as const;
