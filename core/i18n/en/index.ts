import { backup } from './backup';
import { classMode } from './classMode';
import { common } from './common';
import { curriculum } from './curriculum';
import { exams } from './exams';
import { gradebook } from './gradebook';
import { guide } from './guide';
import { home } from './home';
import { ink } from './ink';
import { notebooks } from './notebooks';
import { onboarding } from './onboarding';
import { planner } from './planner';
import { projection } from './projection';
import { rubrics } from './rubrics';
import { school } from './school';
import { search } from './search';
import { settings } from './settings';
import { spreadsheets } from './spreadsheets';
import { sync } from './sync';
import { system } from './system';
import { tasks } from './tasks';
import { timer } from './timer';
import { tools } from './tools';
import { trash } from './trash';
import { units } from './units';

export const en = {
  backup,
  classMode,
  common,
  curriculum,
  exams,
  gradebook,
  guide,
  home,
  ink,
  notebooks,
  onboarding,
  planner,
  projection,
  rubrics,
  school,
  search,
  settings,
  spreadsheets,
  sync,
  system,
  tasks,
  timer,
  tools,
  trash,
  units,
};
