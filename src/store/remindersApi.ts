import type { Dose, LocalDate, Reminder } from '@/domain/records';
import { deleteRecord, findRecord, type RecordDraft, saveRecord, updateRecord } from '@/services/database/records';
import {
  listCurrentReminders,
  listDosesSince,
  listPastReminders,
  listReminderDoses,
} from '@/services/database/reminders';
import { createRecordId, deriveRecordId } from '@/services/ids';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

type DoseDraft = Pick<Dose, 'petId' | 'reminderId' | 'scheduledAt' | 'givenAt' | 'givenByName'>;

/** A record's `petId` is immutable, so a reminder moves to another pet under a new id. */
function saveReminder(draft: RecordDraft<'reminder'>, { database }: EndpointContext): Promise<Reminder> {
  return database.runTransaction(async (transaction) => {
    const previous = await findRecord(transaction, 'reminder', draft.id);
    if (!previous || previous.petId === draft.petId) return saveRecord(transaction, 'reminder', draft);
    await deleteRecord(transaction, 'reminder', previous.id);
    return saveRecord(transaction, 'reminder', { ...draft, id: createRecordId() });
  });
}

/** Keeps a dose that sync has delivered since the screen last rendered, so that the first giver stays on record. */
async function saveDose(draft: DoseDraft, { database }: EndpointContext): Promise<Dose> {
  const id = await deriveRecordId(draft.reminderId, draft.scheduledAt);
  return database.runTransaction(
    async (transaction) =>
      (await findRecord(transaction, 'dose', id)) ?? saveRecord(transaction, 'dose', { ...draft, id }),
  );
}

export const {
  useDeleteDoseMutation,
  useDeleteReminderMutation,
  useGetReminderQuery,
  useListCurrentRemindersQuery,
  useListDosesSinceQuery,
  useListPastRemindersQuery,
  useListReminderDosesQuery,
  useSaveDoseMutation,
  useSaveReminderMutation,
  useSetReminderActiveMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCurrentReminders: build.query({
      queryFn: createQueryFn((today: LocalDate, { database }) => listCurrentReminders(database, today)),
      providesTags: ['reminder'],
    }),
    listPastReminders: build.query({
      queryFn: createQueryFn((filter: { type: Reminder['type']; today: LocalDate; limit: number }, { database }) =>
        listPastReminders(database, filter),
      ),
      providesTags: ['reminder'],
    }),
    getReminder: build.query({
      queryFn: createQueryFn((reminderId: string, { database }) => findRecord(database, 'reminder', reminderId)),
      providesTags: ['reminder'],
    }),
    listDosesSince: build.query({
      queryFn: createQueryFn((startDate: LocalDate, { database }) => listDosesSince(database, startDate)),
      providesTags: ['dose'],
    }),
    listReminderDoses: build.query({
      queryFn: createQueryFn((filter: { reminderId: string; dayCount: number }, { database }) =>
        listReminderDoses(database, filter),
      ),
      providesTags: ['dose'],
    }),
    saveReminder: build.mutation({ queryFn: createQueryFn(saveReminder), invalidatesTags: ['reminder'] }),
    // It changes no other field, which is the only edit that the server accepts for a read-only pet.
    setReminderActive: build.mutation({
      queryFn: createQueryFn(({ id, active }: Pick<Reminder, 'id' | 'active'>, { database }) =>
        database.runTransaction((transaction) => updateRecord(transaction, 'reminder', id, { active })),
      ),
      invalidatesTags: ['reminder'],
    }),
    deleteReminder: build.mutation({
      queryFn: createQueryFn((reminderId: string, { database }) =>
        database.runTransaction((transaction) => deleteRecord(transaction, 'reminder', reminderId)),
      ),
      invalidatesTags: ['reminder'],
    }),
    saveDose: build.mutation({ queryFn: createQueryFn(saveDose), invalidatesTags: ['dose'] }),
    deleteDose: build.mutation({
      queryFn: createQueryFn((doseId: string, { database }) =>
        database.runTransaction((transaction) => deleteRecord(transaction, 'dose', doseId)),
      ),
      invalidatesTags: ['dose'],
    }),
  }),
});
