import account from './account.json';
import birth from './birth.json';
import book from './book.json';
import calendar from './calendar.json';
import chart from './chart.json';
import common from './common.json';
import data from './data.json';
import dreams from './dreams.json';
import errors from './errors.json';
import legal from './legal.json';
import notes from './notes.json';
import premium from './premium.json';
import profile from './profile.json';
import tabs from './tabs.json';
import trouble from './trouble.json';
import validation from './validation.json';
import week from './week.json';
import welcome from './welcome.json';

export const strings = {
  common,
  tabs,
  trouble,
  validation,
  errors,
  welcome,
  birth,
  chart,
  week,
  calendar,
  dreams,
  book,
  account,
  premium,
  profile,
  notes,
  data,
  legal,
};
