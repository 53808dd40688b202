import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '@/services/database/attachments';
import type { PhotoSource } from '@/services/photos';

import { OptionSheet, type SheetOption } from './overlays/OptionSheet';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoSourceSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onPick: (photo: PickedFile) => void;
  /** Adds the option to remove the current photo. */
  onRemove?: () => void;
}

/** Asks whether to take or choose a photo, and then does so. */
export function PhotoSourceSheet({ isVisible, onClose, onPick, onRemove }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const requestPhoto = usePhotoPicker();
  const options: SheetOption<PhotoSource | 'remove'>[] = [
    { value: 'camera', label: t('photos.camera'), icon: Camera },
    { value: 'library', label: t('photos.library'), icon: Images },
  ];
  if (onRemove) options.push({ value: 'remove', label: t('photos.remove'), icon: Trash, isDestructive: true });

  async function handleSelect(option: PhotoSource | 'remove'): Promise<void> {
    if (option === 'remove') return onRemove?.();
    const photo = await requestPhoto(option);
    if (photo) onPick(photo);
  }

  return (
    <OptionSheet
      title={t('photos.title')}
      isVisible={isVisible}
      options={options}
      onClose={onClose}
      onSelect={handleSelect}
    />
  );
}
