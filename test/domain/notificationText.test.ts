import {LANGUAGES} from '../../domain/language';
import {NOTIFICATION_KINDS} from '../../domain/model/notification';
import {notificationText} from '../../domain/notificationText';
import {ALERT_LIFE} from '../../domain/notify';
import {alertText} from '../../functions/src/alerts/letters';

const name = {en: 'Regular cleaning, 1 bedroom', fil: 'Regular na linis, 1 kuwarto'};
const booking = {
  id: 'job',
  code: 'GH-7K2M',
  name,
  scheduledAt: Date.parse('2027-01-09T10:00+08:00'),
};
const news = kind => ({id: 'news', kind, booking, amount: 1200_00, createdAt: 0});

test.each(['customer', 'pro'])('to a %s, both languages state the same amounts and times', role => {
  for (const kind of NOTIFICATION_KINDS) {
    const [en, fil] = LANGUAGES.map(language => notificationText(news(kind), {language, role}));
    const facts = ({body}) => body.match(/₱[\d,]+\.\d\d|\d+:\d\d/g);
    expect(facts(fil)).toEqual(facts(en));
    expect(en.title + en.body + fil.title + fil.body).not.toMatch(/[{}]/);
  }
});

test('a reminder tells the customer, and not the pro, until when cancelling is free', () => {
  const reminder = role => notificationText(news('reminderSoon'), {language: 'en', role}).body;
  expect(reminder('customer')).toContain('for free until 8:00 AM');
  expect(reminder('pro')).not.toContain('cancel');
});

test.each(Object.keys(ALERT_LIFE))('the SMS for %s keeps to plain characters', kind => {
  for (const language of LANGUAGES) {
    expect(alertText(news(kind), {language, role: 'customer'})).toMatch(/^[\w .,:'-]+$/);
  }
});
