import type { Pet, SyncFields } from '@/domain/records';
import { addAttachment, deleteAttachmentFiles, type PickedFile } from '@/services/database/attachments';
import { listPetProfiles, type PetProfile, purgePetRecords } from '@/services/database/pets';
import { RECORD_TYPES } from '@/services/database/recordRows';
import { deleteRecord, findRecord, saveRecord } from '@/services/database/records';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';

export type PetDetails = Omit<Pet, keyof SyncFields | 'ownerScope' | 'photoAttachmentId'>;

interface SavePetArgument {
  id: string;
  details: PetDetails;
  /** The household of a new pet, or null for a personal one. An existing pet keeps its scope. */
  householdId: string | null;
  /** A new photo, null to remove the photo, or undefined to keep it. */
  photo?: PickedFile | null;
}

const petListApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPets: build.query<PetProfile[], void>({
      queryFn: createQueryFn((_argument, { database }) => listPetProfiles(database)),
      providesTags: ['pet', 'allergy'],
    }),
  }),
});

export const { useListPetsQuery } = petListApi;

/**
 * A mutation resolves before the refetch that its invalidation starts. Awaiting this in the mutation keeps the next
 * screen from first showing a new pet as missing, or a pet without its new allergy.
 */
export async function updatePetListCache({ database, dispatch }: EndpointContext): Promise<void> {
  const pets = await listPetProfiles(database);
  dispatch(petListApi.util.updateQueryData('listPets', undefined, () => pets));
}

async function savePet({ id, details, householdId, photo }: SavePetArgument, context: EndpointContext): Promise<void> {
  const { database, files, userId } = context;
  const replacedPhoto = await database.runTransaction(async (transaction) => {
    const previous = await findRecord(transaction, 'pet', id);
    const previousPhotoId = previous?.photoAttachmentId ?? null;
    const photoAttachmentId = photo === undefined ? previousPhotoId : (photo?.id ?? null);
    await saveRecord(transaction, 'pet', {
      ...details,
      id,
      photoAttachmentId,
      ownerScope: previous?.ownerScope ?? (householdId ? { householdId } : { userId }),
    });
    if (photo) await addAttachment(transaction, files, id, photo);

    if (previousPhotoId === null || previousPhotoId === photoAttachmentId) return null;
    const previousPhoto = await findRecord(transaction, 'attachment', previousPhotoId);
    await deleteRecord(transaction, 'attachment', previousPhotoId);
    return previousPhoto;
  });
  if (replacedPhoto) await deleteAttachmentFiles(files, [replacedPhoto]);
  await updatePetListCache(context);
}

async function deletePet(petId: string, { database, files }: EndpointContext): Promise<void> {
  const attachments = await database.runTransaction(async (transaction) => {
    await deleteRecord(transaction, 'pet', petId);
    return purgePetRecords(transaction, petId);
  });
  await deleteAttachmentFiles(files, attachments);
}

export const { useDeletePetMutation, useSavePetMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    savePet: build.mutation({ queryFn: createQueryFn(savePet), invalidatesTags: ['pet', 'attachment'] }),
    deletePet: build.mutation({ queryFn: createQueryFn(deletePet), invalidatesTags: RECORD_TYPES }),
  }),
});
