import { about } from './about';
import { agenda } from './agenda';
import { backup } from './backup';
import { care } from './care';
import { charts } from './charts';
import { common } from './common';
import { diary } from './diary';
import { guide } from './guide';
import { lock } from './lock';
import { nutrition } from './nutrition';
import { onboarding } from './onboarding';
import { parameters } from './parameters';
import { photos } from './photos';
import { prescriptions } from './prescriptions';
import { reminders } from './reminders';
import { report } from './report';
import { settings } from './settings';
import { today } from './today';
import { validation } from './validation';

export const en = {
  about,
  agenda,
  backup,
  care,
  charts,
  common,
  diary,
  guide,
  lock,
  nutrition,
  onboarding,
  parameters,
  photos,
  prescriptions,
  reminders,
  report,
  settings,
  today,
  validation,
};
