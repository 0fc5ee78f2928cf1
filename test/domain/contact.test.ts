import {parseContact, readContact} from '../../domain/contact';
import {contactText} from '../../domain/model/contact';
import {parseMobile} from '../../domain/phone';
import {codeDigits} from '../../domain/signIn';

test.each([
  '09171234567',
  '0917 123 4567',
  '917-123-4567',
  '+63 (0)917 123 4567',
  '639171234567',
  '63 0917 123 4567',
  '0063 917 123 4567',
  '(+63) 917.123.4567',
  '(0917) 123–4567',
  ' 0917\u00a0123\u20114567\n',
  '\u202a+63 917 123 4567\u202c',
  '０９１７１２３４５６７',
])('%j is the one number +639171234567', text => {
  expect(parseMobile(text)).toBe('+639171234567');
});

test.each(['813', '817', '895', '896', '897', '898', '963', '991'])(
  'a mobile number can start 0%s',
  prefix => {
    expect(parseMobile(`0${prefix} 123 4567`)).toBe(`+63${prefix}1234567`);
  },
);

test.each([
  '',
  '0917 123 456',
  '0917 123 45678',
  '02 8123 4567',
  '032 234 5678',
  '+1 917 123 4567',
  '+65 9123 4567',
  '0917 123 4567 x12',
  '0917 I23 4567',
  '09171234567 / 09181234567',
])('%j is not a Philippine mobile number', text => {
  expect(parseMobile(text)).toBeNull();
});

test('case and stray spaces make no second e-mail address', () => {
  expect(parseContact(' Bea.Santos+app@Ginhawa.Example\u200b\n')).toEqual({
    kind: 'email',
    value: 'bea.santos+app@ginhawa.example',
  });
});

test.each([
  ['0917', 'badPhone'],
  ['bea', 'badEmail'],
  ['bea@ginhawa', 'badEmail'],
  ['bea@ginhawa.example, ana@ginhawa.example', 'badEmail'],
  ['bea@ginhawa.example\nBcc: ana@ginhawa.example', 'badEmail'],
])('%j is refused as %s', (text, code) => {
  expect(() => readContact(text)).toThrow(code);
});

test('a number is shown in groups', () => {
  expect(contactText('+639171234567')).toBe('+63 917 123 4567');
});

test.each(['048213', ' 048 213 ', '048-213', 'In 5 minutes, your Ginhawa code: 048213.'])(
  '%j holds the code 048213',
  text => {
    expect(codeDigits(text)).toBe('048213');
  },
);
