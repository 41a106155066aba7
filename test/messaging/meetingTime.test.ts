import { describeProposerTime, getDefaultStart } from '@/lib/meetingTime';

describe('at 14:20 the default start', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: [], now: new Date(2027, 2, 5, 14, 20) }));
  afterEach(() => jest.useRealTimers());

  test('is the next full hour', () => {
    expect(getDefaultStart()).toEqual(new Date(2027, 2, 5, 15));
  });

  test('follows the upcoming meeting that it replaces', () => {
    const meetingAt = new Date(2027, 2, 8, 10, 30).toISOString();

    expect(getDefaultStart(meetingAt)).toEqual(new Date(2027, 2, 8, 11));
  });

  test('is the next full hour when it replaces a past meeting', () => {
    const meetingAt = new Date(2027, 2, 4, 10).toISOString();

    expect(getDefaultStart(meetingAt)).toEqual(new Date(2027, 2, 5, 15));
  });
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
