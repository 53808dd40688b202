import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { Avatar } from '@/components';
import type { Pet } from '@/domain/records';
import { useGetAttachmentUriQuery } from '@/store/attachmentsApi';

interface PetAvatarProps {
  pet: Pick<Pet, 'species' | 'photoAttachmentId'>;
  size?: number;
}

export function PetAvatar({ pet, size }: PetAvatarProps): ReactElement {
  const { currentData: photoUri } = useGetAttachmentUriQuery(pet.photoAttachmentId ?? skipToken);
  return <Avatar species={pet.species} photoUri={photoUri} size={size} />;
}
