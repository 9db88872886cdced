import about from './about';
import app from './app';
import articles from './articles';
import assistant from './assistant';
import babies from './babies';
import common from './common';
import cry from './cry';
import diary from './diary';
import doctorSummary from './doctorSummary';
import growth from './growth';
import help from './help';
import milestones from './milestones';
import onboarding from './onboarding';
import premium from './premium';
import settings from './settings';
import sleep from './sleep';
import sounds from './sounds';
import transfer from './transfer';

export default {
  about,
  app,
  articles,
  assistant,
  babies,
  common,
  cry,
  diary,
  doctorSummary,
  growth,
  help,
  milestones,
  onboarding,
  premium,
  settings,
  sleep,
  sounds,
  transfer,
};
