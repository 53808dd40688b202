/** @jest-environment ./dev/testing/TimeZoneEnvironment.js */
import { formatLocalDateTime } from '@/domain/dates';
import { i18n } from '@/i18n';
import { FakeNotifications } from '@dev/FakeNotifications';
import { buildPet } from '@dev/testing/builders';
import { buildReminder } from '@dev/testing/careBuilders';
import { setCurrentTime } from '@dev/testing/setCurrentTime';

import { computeNotifications } from '../utils/computeNotifications';

const pet = buildPet();

function computeRequests(reminderFields, input = {}) {
  const reminders = reminderFields.map((fields) => buildReminder({ petId: pet.id, ...fields }));
  return computeNotifications({ reminders, pets: [pet], doses: [], now: new Date(), t: i18n.t, ...input });
}

/** Returns what a phone delivers until `endTime` if the app is never opened again. */
async function deliverRequests(requests, endTime) {
  const notifications = new FakeNotifications();
  for (const request of requests) await notifications.scheduleNotification(request);
  setCurrentTime(endTime);
  return notifications.listDelivered();
}

function formatDeliveryTime({ deliveredAt }) {
  return formatLocalDateTime(new Date(deliveredAt));
}

describe.each([
  ['America/Los_Angeles', 480],
  ['Europe/Berlin', -60],
  ['Asia/Kolkata', -330],
  ['Pacific/Auckland', -780],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  beforeEach(() => {
    globalThis.setTimeZone(timeZone);
    setCurrentTime('2027-01-09T07:00');
  });

  it('runs at the zone’s offset', () => {
    expect(new Date().getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  it.each([
    ['daily', { type: 'daily' }],
    ['weekly', { type: 'weekly', weekday: 1 }],
    ['monthly', { type: 'monthly', day: 3 }],
  ])('gives an open-ended %s reminder one repeating trigger', (repeat, expectedTrigger) => {
    const requests = computeRequests([{ at: '2027-01-03T08:15', repeat }]);

    expect(requests.map(({ trigger }) => trigger)).toEqual([{ ...expectedTrigger, hour: 8, minute: 15 }]);
  });

  it.each([
    ['a single appointment', { at: '2027-01-10T00:05', repeat: 'none' }, '2027-03-01', ['01-10T00:05']],
    ['a past appointment', { at: '2027-01-09T06:59', repeat: 'none' }, '2027-03-01', []],
    [
      'two times a day',
      { at: '2027-01-01T06:00', additionalTimes: ['23:30'] },
      '2027-01-11',
      ['01-09T23:30', '01-10T06:00', '01-10T23:30'],
    ],
    ['a future daily start', { at: '2027-01-11T08:00' }, '2027-01-13', ['01-11T08:00', '01-12T08:00']],
    [
      'a future weekly start',
      { at: '2027-01-18T08:00', repeat: 'weekly' },
      '2027-01-26',
      ['01-18T08:00', '01-25T08:00'],
    ],
    [
      'a future monthly start',
      { at: '2027-02-15T08:00', repeat: 'monthly' },
      '2027-04-01',
      ['02-15T08:00', '03-15T08:00'],
    ],
    ['an end date', { endDate: '2027-01-10' }, '2027-03-01', ['01-09T08:00', '01-10T08:00']],
    [
      'the 31st',
      { at: '2026-12-31T08:00', repeat: 'monthly' },
      '2027-05-05',
      ['01-31T08:00', '02-28T08:00', '03-31T08:00', '04-30T08:00'],
    ],
    [
      'the 29th',
      { at: '2026-12-29T08:00', repeat: 'monthly' },
      '2027-04-01',
      ['01-29T08:00', '02-28T08:00', '03-29T08:00'],
    ],
  ])('delivers exactly the occurrences of %s', async (_name, fields, endDate, expectedTimes) => {
    const delivered = await deliverRequests(computeRequests([fields]), `${endDate}T00:00`);

    expect(delivered.map(formatDeliveryTime)).toEqual(expectedTimes.map((time) => `2027-${time}`));
  });

  it('delivers an open-ended daily reminder for a year without the app', async () => {
    const delivered = await deliverRequests(computeRequests([{}]), '2028-01-09T00:00');

    expect(delivered.map(formatDeliveryTime).filter((time) => time.endsWith('T08:00'))).toHaveLength(365);
  });
});

describe('daylight saving', () => {
  it.each([
    ['Europe/Berlin', '2027-03-27', '2027-03-28', ['2027-03-27T07:00Z', '2027-03-28T06:00Z']],
    ['Europe/Berlin', '2027-10-30', '2027-10-31', ['2027-10-30T06:00Z', '2027-10-31T07:00Z']],
    ['America/Los_Angeles', '2027-03-13', '2027-03-14', ['2027-03-13T16:00Z', '2027-03-14T15:00Z']],
    ['Pacific/Auckland', '2027-04-03', '2027-04-04', ['2027-04-02T19:00Z', '2027-04-03T20:00Z']],
  ])('keeps 08:00 in %s from %s to %s', (timeZone, startDate, endDate, expectedInstants) => {
    globalThis.setTimeZone(timeZone);
    setCurrentTime(`${startDate}T00:00`);

    const requests = computeRequests([{ endDate }]);

    expect(requests.map(({ trigger }) => trigger.timestamp)).toEqual(expectedInstants.map(Date.parse));
  });

  it('delivers a dose in the skipped hour one hour later', async () => {
    globalThis.setTimeZone('Europe/Berlin');
    setCurrentTime('2027-03-28T03:10');

    const delivered = await deliverRequests(
      computeRequests([{ at: '2027-03-01T02:30', endDate: '2027-03-28' }]),
      '2027-03-29T00:00',
    );

    expect(delivered.map(formatDeliveryTime)).toEqual(['2027-03-28T03:30']);
  });

  it('does not schedule a dose again in the repeated hour', () => {
    globalThis.setTimeZone('Europe/Berlin');
    const now = new Date('2027-10-31T02:10+01:00');

    expect(computeRequests([{ at: '2027-10-01T02:30', endDate: '2027-10-31' }], { now })).toEqual([]);
  });
});

describe('selection', () => {
  beforeEach(() => {
    globalThis.setTimeZone('Europe/Berlin');
    setCurrentTime('2027-01-09T07:00');
  });

  it('names the medication, the pet and the dose', () => {
    expect(computeRequests([{}])).toMatchObject([
      { title: 'Prednisolone for Mila', body: expect.stringContaining('2.5 mg') },
    ]);
  });

  it('uses a repeating trigger from tomorrow once today’s time has passed', () => {
    expect(computeRequests([{ at: '2027-01-10T06:00' }])).toMatchObject([{ trigger: { type: 'daily' } }]);
  });

  it('omits a reminder that is switched off', () => {
    expect(computeRequests([{ active: false }])).toEqual([]);
  });

  it('omits a deleted pet’s reminders', () => {
    expect(computeRequests([{}], { pets: [] })).toEqual([]);
  });

  it('omits the dated trigger of a dose that was given early', () => {
    const doses = [{ reminderId: 'course', scheduledAt: '2027-01-09T08:00' }];

    const requests = computeRequests([{ id: 'course', endDate: '2027-01-10' }], { doses });

    expect(requests.map(({ id }) => id)).toEqual(['course/2027-01-10T08:00']);
  });

  it('uses all 64 slots for exactly 64 occurrences', () => {
    const requests = computeRequests([{ endDate: '2027-03-13' }]);

    expect(requests.filter(({ reminderId }) => reminderId !== null)).toHaveLength(64);
  });

  it('replaces the 64th of 65 occurrences with a request to open the app', async () => {
    const delivered = await deliverRequests(computeRequests([{ endDate: '2027-03-14' }]), '2028-01-01T00:00');

    expect(delivered).toHaveLength(64);
    expect(delivered[63].body).toContain('Open Bowlwise');
    expect(formatDeliveryTime(delivered[63])).toBe('2027-03-13T08:00');
  });

  it('keeps a repeating trigger when a long course overflows the slots', () => {
    const course = { additionalTimes: ['12:00', '16:00', '20:00'], endDate: '2027-12-31' };

    const requests = computeRequests([course, { id: 'fleas', at: '2027-01-08T08:00', repeat: 'monthly' }]);

    expect(requests).toHaveLength(64);
    expect(requests.map(({ id }) => id)).toContain('fleas/08:00');
  });

  it('asks to open the app at the first of the repeating triggers that do not fit', () => {
    const reminders = [{ at: '2027-01-01T21:00' }, { at: '2027-01-01T20:00' }, ...Array(63).fill({})];

    const requests = computeRequests(reminders);

    expect(requests).toHaveLength(64);
    expect(requests[63]).toMatchObject({
      reminderId: null,
      trigger: { timestamp: new Date('2027-01-09T20:00').getTime() },
    });
  });
});
