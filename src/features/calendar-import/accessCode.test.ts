import { extractAccessCode } from './accessCode';

it.each([
  ['Lockbox: 4071', '4071', 'Lockbox: ••••'],
  ['gate code 1234#', '1234#', 'gate code ••••'],
  ['Use gate code #1234 at the north entrance.', '#1234', 'Use gate code •••• at the north entrance.'],
  ['The lock box code is 4071.', '4071', 'The lock box code is ••••.'],
  ['Key safe - C1958X\nDog in garage', 'C1958X', 'Key safe - ••••\nDog in garage'],
  ['LOCKBOX COMBO 12-34-56', '12-34-56', 'LOCKBOX COMBO ••••'],
  ['Lockbox 4071-call first', '4071', 'Lockbox ••••-call first'],
  ['Door code: 4 0 7 1', '4 0 7 1', 'Door code: ••••'],
  ['Lockbox 4071. Again, lockbox 4071', '4071', 'Lockbox ••••. Again, lockbox ••••'],
  ['Gate code 1234#, lockbox 4071', 'Gate code 1234#, lockbox 4071', 'Gate code ••••, lockbox ••••'],
])('extracts the code from %j', (text, lockboxCode, maskedText) => {
  expect(extractAccessCode(text)).toEqual({ lockboxCode, maskedText });
});

it.each([
  '',
  'Lockbox is on the side gate',
  'Lockbox at 418 Alder St',
  'Lockbox 2 is the right one',
  'Lockbox: 2nd floor landing',
  'Lockbox 10:30 with the agent',
  'Zip code 94110',
  'Dress code: black',
  'Access code: 123 456 789',
  'Lockbox:\n418 Alder St',
])('finds no code in %j', (text) => {
  expect(extractAccessCode(text)).toBeNull();
});

it('extracts nothing if the codes do not fit in the lockbox field', () => {
  expect(extractAccessCode(`Lockbox: ${'7'.repeat(65)}`)).toBeNull();
});
