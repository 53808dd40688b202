import { useFormikContext } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Field, PhotoSourceSheet, RowGroup } from '@/components';
import { MAX_FINDING_ATTACHMENT_COUNT } from '@/domain/limits';
import type { PickedFile } from '@/services/database/attachments';
import { spacing } from '@/theme';

import { AttachmentRow } from './AttachmentRow';
import { FileRow } from './FileRow';
import { useDocumentPicker } from '../hooks/useDocumentPicker';
import type { FindingFormValues } from '../hooks/useFindingEditor';

export function FindingFilesField({ savedAttachmentIds }: { savedAttachmentIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const requestDocument = useDocumentPicker();
  const { values, errors, setValues, setFieldValue } = useFormikContext<FindingFormValues>();
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const { addedFiles, removedAttachmentIds } = values;
  const keptIds = savedAttachmentIds.filter((id) => !removedAttachmentIds.includes(id));
  const fileCount = keptIds.length + addedFiles.length;
  const isFull = fileCount >= MAX_FINDING_ATTACHMENT_COUNT;

  function addFile(file: PickedFile | null): void {
    // Preparing a photo takes a moment, during which the other values can change.
    if (file) void setValues((current) => ({ ...current, addedFiles: [...current.addedFiles, file] }));
  }

  return (
    <Field
      label={t('healthRecords.files.title')}
      isOptional
      hint={isFull ? t('healthRecords.files.limit', { max: MAX_FINDING_ATTACHMENT_COUNT }) : undefined}
      error={typeof errors.addedFiles === 'string' ? errors.addedFiles : undefined}
    >
      <View style={styles.content}>
        {fileCount > 0 && (
          <RowGroup>
            {keptIds.map((id) => (
              <AttachmentRow
                key={id}
                attachmentId={id}
                onRemove={() => setFieldValue('removedAttachmentIds', [...removedAttachmentIds, id])}
              />
            ))}
            {addedFiles.map((file) => (
              <FileRow
                key={file.id}
                file={file}
                onRemove={() =>
                  setFieldValue(
                    'addedFiles',
                    addedFiles.filter(({ id }) => id !== file.id),
                  )
                }
              />
            ))}
          </RowGroup>
        )}
        <ButtonRow>
          <Button
            variant="tonal"
            icon={Camera}
            label={t('healthRecords.files.addPhoto')}
            isDisabled={isFull}
            onPress={() => setIsPhotoSheetOpen(true)}
          />
          <Button
            variant="tonal"
            icon={Paperclip}
            label={t('healthRecords.files.addPdf')}
            isDisabled={isFull}
            onPress={() => requestDocument().then(addFile)}
          />
        </ButtonRow>
      </View>
      <PhotoSourceSheet isVisible={isPhotoSheetOpen} onClose={() => setIsPhotoSheetOpen(false)} onPick={addFile} />
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
