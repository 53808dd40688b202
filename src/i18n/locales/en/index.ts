import { account } from './account';
import { aiHelp } from './aiHelp';
import { allergies } from './allergies';
import { auth } from './auth';
import { common } from './common';
import { diary } from './diary';
import { eliminationDiet } from './eliminationDiet';
import { emergencyCard } from './emergencyCard';
import { errors } from './errors';
import { foodSearch } from './foodSearch';
import { formats } from './formats';
import { healthRecords } from './healthRecords';
import { home } from './home';
import { household } from './household';
import { legal } from './legal';
import { moderation } from './moderation';
import { pets } from './pets';
import { photos } from './photos';
import { products } from './products';
import { reminders } from './reminders';
import { scanHistory } from './scanHistory';
import { scanner } from './scanner';
import { submissions } from './submissions';
import { subscription } from './subscription';
import { sync } from './sync';
import { vetReport } from './vetReport';

export const en = {
  account,
  aiHelp,
  allergies,
  auth,
  common,
  diary,
  eliminationDiet,
  emergencyCard,
  errors,
  foodSearch,
  formats,
  healthRecords,
  home,
  household,
  legal,
  moderation,
  pets,
  photos,
  products,
  reminders,
  scanHistory,
  scanner,
  submissions,
  subscription,
  sync,
  vetReport,
};
