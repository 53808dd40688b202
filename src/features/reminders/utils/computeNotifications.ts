import type { TFunction } from 'i18next';

import { addLocalDays, formatLocalDate, getDatePart, parseLocalDate } from '@/domain/dates';
import type { Dose, LocalDate, LocalTime, Pet, Reminder } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import type { NotificationRequest, NotificationTrigger } from '@/services/notifications/NotificationService';

import { findOccurrenceDate, findPatternDate, listTimes, MIN_DAYS_PER_MONTH } from './occurrences';

/** iOS keeps no more pending notifications than this. */
const MAX_NOTIFICATION_COUNT = 64;

interface NotificationInput {
  reminders: Reminder[];
  pets: Pick<Pet, 'id' | 'name'>[];
  doses: Pick<Dose, 'reminderId' | 'scheduledAt'>[];
  now: Date;
  t: TFunction;
}

/** One time of day of one reminder. */
interface Series {
  reminder: Reminder;
  petName: string;
  time: LocalTime;
}

interface Candidate extends Series {
  /** The next occurrence, as a date and in epoch milliseconds. */
  date: LocalDate;
  timestamp: number;
  trigger: NotificationTrigger;
}

function getTimestamp(date: LocalDate, time: LocalTime): number {
  return parseLocalDate(`${date}T${time}`).getTime();
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return first.timestamp - second.timestamp;
}

function findDatedCandidate(series: Series, minDate: LocalDate): Candidate | null {
  const date = findOccurrenceDate(series.reminder, minDate);
  if (!date) return null;
  const timestamp = getTimestamp(date, series.time);
  return { ...series, date, timestamp, trigger: { type: 'date', timestamp } };
}

function findRepeatingTrigger({ reminder, time }: Series): NotificationTrigger | null {
  if (reminder.repeat === 'none' || reminder.endDate) return null;
  const start = parseLocalDate(getDatePart(reminder.at));
  const clock = { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
  if (reminder.repeat === 'daily') return { type: 'daily', ...clock };
  if (reminder.repeat === 'weekly') return { type: 'weekly', weekday: start.getDay() + 1, ...clock };
  // A monthly trigger does not clamp its day: on Android, 31 February becomes 3 March.
  return start.getDate() <= MIN_DAYS_PER_MONTH ? { type: 'monthly', day: start.getDate(), ...clock } : null;
}

/** Prefers a repeating trigger, which keeps firing if the app is never opened. */
function findFirstCandidate(series: Series, now: Date): Candidate | null {
  const today = formatLocalDate(now);
  const minDate = getTimestamp(today, series.time) > now.getTime() ? today : addLocalDays(today, 1);
  const candidate = findDatedCandidate(series, minDate);
  if (!candidate) return null;
  const trigger = findRepeatingTrigger(series);
  const wouldFireBeforeStart = findPatternDate(series.reminder, minDate) !== candidate.date;
  return trigger && !wouldFireBeforeStart ? { ...candidate, trigger } : candidate;
}

/** Merges the series in time order, up to one more occurrence than can be scheduled. Given doses are left out. */
function expandDatedCandidates(firstCandidates: Candidate[], doses: NotificationInput['doses']): Candidate[] {
  const givenKeys = new Set(doses.map((dose) => `${dose.reminderId}/${dose.scheduledAt}`));
  const queue = [...firstCandidates];
  const candidates: Candidate[] = [];
  while (candidates.length <= MAX_NOTIFICATION_COUNT) {
    const candidate = queue.sort(compareCandidates).shift();
    if (!candidate) break;
    if (!givenKeys.has(getRequestId(candidate))) candidates.push(candidate);
    const nextCandidate = findDatedCandidate(candidate, addLocalDays(candidate.date, 1));
    if (nextCandidate) queue.push(nextCandidate);
  }
  return candidates;
}

function getRequestId({ reminder, date, time, trigger }: Candidate): string {
  return trigger.type === 'date' ? `${reminder.id}/${date}T${time}` : `${reminder.id}/${time}`;
}

function createRequest(candidate: Candidate, t: TFunction): NotificationRequest {
  const { reminder, petName, trigger } = candidate;
  return {
    id: getRequestId(candidate),
    title: t('reminders.titleForPet', { title: reminder.title, name: petName }),
    body: joinDetails([reminder.dose, t(`reminders.notification.${reminder.type}`)]),
    reminderId: reminder.id,
    trigger,
  };
}

/**
 * Returns the notifications that should be scheduled at `now`. If they exceed the limit, the last one asks the owner
 * to open the app, at the time of the first occurrence that was left out.
 */
export function computeNotifications({ reminders, pets, doses, now, t }: NotificationInput): NotificationRequest[] {
  const firstCandidates = reminders.flatMap((reminder) => {
    const pet = pets.find(({ id }) => id === reminder.petId);
    if (!pet || !reminder.active) return [];
    return listTimes(reminder).flatMap((time) => findFirstCandidate({ reminder, petName: pet.name, time }, now) ?? []);
  });
  const repeating = firstCandidates.filter(({ trigger }) => trigger.type !== 'date').sort(compareCandidates);
  const dated = firstCandidates.filter(({ trigger }) => trigger.type === 'date');
  const candidates = [...repeating, ...expandDatedCandidates(dated, doses)];
  if (candidates.length <= MAX_NOTIFICATION_COUNT) return candidates.map((candidate) => createRequest(candidate, t));

  const included = candidates.slice(0, MAX_NOTIFICATION_COUNT - 1);
  const omitted = candidates.slice(MAX_NOTIFICATION_COUNT - 1);
  const openAppRequest: NotificationRequest = {
    id: 'openApp',
    title: t('reminders.notification.openAppTitle'),
    body: t('reminders.notification.openAppBody'),
    reminderId: null,
    trigger: { type: 'date', timestamp: Math.min(...omitted.map(({ timestamp }) => timestamp)) },
  };
  return [...included.map((candidate) => createRequest(candidate, t)), openAppRequest];
}
