import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { getDeviceLocale } from '@/adapters/deviceLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function mockDevice({ locale = {}, calendar = {} }) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en', currencyCode: null, ...locale }]);
  jest.mocked(getCalendars).mockReturnValue([calendar]);
}

test('the language tag takes its region from the region setting', () => {
  mockDevice({ locale: { languageTag: 'en-GB', languageCode: 'en', regionCode: 'DE' } });
  expect(getDeviceLocale().languageTag).toBe('en-DE');
});

test.each([
  ['SUNDAY', 0],
  ['MONDAY', 1],
  ['SATURDAY', 6],
])('the first weekday %s is weekStart %d', (weekday, expected) => {
  mockDevice({ calendar: { firstWeekday: Weekday[weekday] } });
  expect(getDeviceLocale().weekStart).toBe(expected);
});

test('values that the device does not report take defaults', () => {
  mockDevice({});
  expect(getDeviceLocale()).toEqual({
    languageTag: 'en',
    decimalSeparator: '.',
    currencyCode: null,
    weekStart: 1,
    uses24HourClock: false,
  });
});
