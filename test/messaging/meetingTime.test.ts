import { describeProposerTime, parseLocalTime } from '@/lib/meetingTime';

test.each([
  ['14:30', 14, 30],
  [' 14.30 ', 14, 30],
  ['930', 9, 30],
  ['1430', 14, 30],
  ['130', 1, 30],
  ['9', 9, 0],
  ['2:30 PM', 14, 30],
  ['12am', 0, 0],
])('the time %j is read as hour %i, minute %i', (text, hours, minutes) => {
  expect(parseLocalTime('2027-10-31', text)).toEqual(new Date(2027, 9, 31, hours, minutes));
});

test.each(['', '24:00', '14:60', '9:5', '13pm', 'noon'])('the time %j is refused', (text) => {
  expect(parseLocalTime('2027-10-31', text)).toBeNull();
});

test.each([
  ['2027-10-31T09:00:00Z', 'Europe/Berlin', 'America/New_York', '10:00 in Berlin'],
  ['2027-10-31T09:00:00Z', 'America/New_York', 'Europe/Berlin', '05:00 in New York'],
  ['2027-10-31T02:00:00Z', 'America/New_York', 'Europe/Berlin', 'Sat 22:00 in New York'],
  ['2027-10-31T09:00:00Z', 'Europe/Berlin', 'Europe/Paris', null],
  ['2027-10-31T09:00:00Z', 'Europe/Atlantis', 'Europe/Paris', null],
])('%s proposed in %s is described in %s as %j', (instant, proposerZone, viewerZone, expected) => {
  expect(describeProposerTime(instant, proposerZone, viewerZone)).toBe(expected);
});
