import { ads } from './ads';
import { app } from './app';
import { appLock } from './app-lock';
import { challenges } from './challenges';
import { dataTransfer } from './data-transfer';
import { habits } from './habits';
import { health } from './health';
import { importData } from './import-data';
import { insightFeed } from './insight-feed';
import { insightTemplates } from './insight-templates';
import { insights } from './insights';
import { journal } from './journal';
import { monthlyReport } from './monthly-report';
import { mood } from './mood';
import { music } from './music';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { prompts } from './prompts';
import { reminders } from './reminders';
import { settings } from './settings';
import { tags } from './tags';
import { today } from './today';
import { yearInReview } from './year-in-review';

export const ja = {
  ads,
  app,
  appLock,
  challenges,
  dataTransfer,
  habits,
  health,
  importData,
  insightFeed,
  insightTemplates,
  insights,
  journal,
  monthlyReport,
  mood,
  music,
  onboarding,
  paywall,
  prompts,
  reminders,
  settings,
  tags,
  today,
  yearInReview,
};
