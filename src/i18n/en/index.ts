import { backup } from './backup';
import { bag } from './bag';
import { common } from './common';
import { fencing } from './fencing';
import { insights } from './insights';
import { log } from './log';
import { opponents } from './opponents';
import { results } from './results';
import { scorer } from './scorer';
import { settings } from './settings';
import { training } from './training';

export const en = {
  backup,
  bag,
  common,
  fencing,
  insights,
  log,
  opponents,
  results,
  scorer,
  settings,
  training,
};
