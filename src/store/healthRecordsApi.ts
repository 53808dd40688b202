import type { Attachment, LocalDate, Vaccination } from '@/domain/records';
import { addAttachment, deleteAttachmentFiles, type PickedFile } from '@/services/database/attachments';
import type { Transaction } from '@/services/database/Database';
import {
  listAttachments,
  listFindings,
  listVaccinations,
  listWeightEntries,
  type PetPage,
  sampleWeights,
} from '@/services/database/healthRecords';
import { deleteRecord, findRecord, type RecordDraft, saveRecord } from '@/services/database/records';
import {
  deleteVaccination,
  findVaccinationReminder,
  saveVaccination,
  saveVaccinationReminder,
} from '@/services/database/vaccinations';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

/** Attachments are given as changes, so that one added on another phone during the edit is kept. */
interface SaveFindingArgument {
  details: Omit<RecordDraft<'finding'>, 'attachmentIds'>;
  addedFiles: PickedFile[];
  removedAttachmentIds: string[];
}

/** Returns the attachments whose files the caller deletes after the commit. */
async function deleteAttachmentRecords(transaction: Transaction, attachmentIds: string[]): Promise<Attachment[]> {
  const attachments = await listAttachments(transaction, attachmentIds);
  for (const { id } of attachments) await deleteRecord(transaction, 'attachment', id);
  return attachments;
}

async function saveFinding(
  { details, addedFiles, removedAttachmentIds }: SaveFindingArgument,
  { database, files }: EndpointContext,
): Promise<void> {
  const removedAttachments = await database.runTransaction(async (transaction) => {
    const previous = await findRecord(transaction, 'finding', details.id);
    const keptIds = (previous?.attachmentIds ?? []).filter((id) => !removedAttachmentIds.includes(id));
    for (const file of addedFiles) await addAttachment(transaction, files, details.petId, file);
    const attachmentIds = [...keptIds, ...addedFiles.map((file) => file.id)];
    await saveRecord(transaction, 'finding', { ...details, attachmentIds });
    return deleteAttachmentRecords(transaction, removedAttachmentIds);
  });
  await deleteAttachmentFiles(files, removedAttachments);
}

async function deleteFinding(findingId: string, { database, files }: EndpointContext): Promise<void> {
  const attachments = await database.runTransaction(async (transaction) => {
    const finding = await findRecord(transaction, 'finding', findingId);
    await deleteRecord(transaction, 'finding', findingId);
    return deleteAttachmentRecords(transaction, finding?.attachmentIds ?? []);
  });
  await deleteAttachmentFiles(files, attachments);
}

export const {
  useDeleteFindingMutation,
  useDeleteVaccinationMutation,
  useDeleteWeightEntryMutation,
  useGetAttachmentQuery,
  useGetFindingQuery,
  useGetLatestWeightQuery,
  useGetVaccinationReminderQuery,
  useListFindingsQuery,
  useListVaccinationsQuery,
  useListWeightEntriesQuery,
  useSampleWeightsQuery,
  useSaveFindingMutation,
  useSaveVaccinationMutation,
  useSaveVaccinationReminderMutation,
  useSaveWeightEntryMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listWeightEntries: build.query({
      queryFn: createQueryFn((page: PetPage, { database }) => listWeightEntries(database, page)),
      providesTags: ['weightEntry'],
    }),
    getLatestWeight: build.query({
      queryFn: createQueryFn(async (petId: string, { database }) => {
        const entries = await listWeightEntries(database, { petId, limit: 1 });
        return entries.at(0) ?? null;
      }),
      providesTags: ['weightEntry'],
    }),
    sampleWeights: build.query({
      queryFn: createQueryFn(({ petId, startDate }: { petId: string; startDate: LocalDate | null }, { database }) =>
        sampleWeights(database, petId, startDate),
      ),
      providesTags: ['weightEntry'],
    }),
    saveWeightEntry: build.mutation({
      queryFn: createQueryFn((entry: RecordDraft<'weightEntry'>, { database }) =>
        database.runTransaction((transaction) => saveRecord(transaction, 'weightEntry', entry)),
      ),
      invalidatesTags: ['weightEntry'],
    }),
    deleteWeightEntry: build.mutation({
      queryFn: createQueryFn((entryId: string, { database }) =>
        database.runTransaction((transaction) => deleteRecord(transaction, 'weightEntry', entryId)),
      ),
      invalidatesTags: ['weightEntry'],
    }),
    listVaccinations: build.query({
      queryFn: createQueryFn((petId: string, { database }) => listVaccinations(database, petId)),
      providesTags: ['vaccination'],
    }),
    saveVaccination: build.mutation({
      queryFn: createQueryFn((vaccination: RecordDraft<'vaccination'>, { database }) =>
        database.runTransaction((transaction) => saveVaccination(transaction, vaccination)),
      ),
      invalidatesTags: ['vaccination', 'reminder'],
    }),
    deleteVaccination: build.mutation({
      queryFn: createQueryFn((vaccinationId: string, { database }) =>
        database.runTransaction((transaction) => deleteVaccination(transaction, vaccinationId)),
      ),
      invalidatesTags: ['vaccination', 'reminder'],
    }),
    getVaccinationReminder: build.query({
      queryFn: createQueryFn((vaccinationId: string, { database }) => findVaccinationReminder(database, vaccinationId)),
      providesTags: ['reminder'],
    }),
    saveVaccinationReminder: build.mutation({
      queryFn: createQueryFn(({ vaccination, title }: { vaccination: Vaccination; title: string }, { database }) =>
        database.runTransaction((transaction) => saveVaccinationReminder(transaction, vaccination, title)),
      ),
      invalidatesTags: ['reminder'],
    }),
    listFindings: build.query({
      queryFn: createQueryFn((page: PetPage, { database }) => listFindings(database, page)),
      providesTags: ['finding'],
    }),
    getFinding: build.query({
      queryFn: createQueryFn((findingId: string, { database }) => findRecord(database, 'finding', findingId)),
      providesTags: ['finding'],
    }),
    getAttachment: build.query({
      queryFn: createQueryFn((attachmentId: string, { database }) => findRecord(database, 'attachment', attachmentId)),
      providesTags: ['attachment'],
    }),
    saveFinding: build.mutation({ queryFn: createQueryFn(saveFinding), invalidatesTags: ['finding', 'attachment'] }),
    deleteFinding: build.mutation({
      queryFn: createQueryFn(deleteFinding),
      invalidatesTags: ['finding', 'attachment'],
    }),
  }),
});
