import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '@/domain/records';
import { getToneColors, radii, useAppTheme } from '@/theme';

/** `uri` is null until the file is on this phone. */
export function AttachmentThumbnail({
  uri,
  mimeType,
}: {
  uri: string | null;
  mimeType?: Attachment['mimeType'];
}): ReactElement {
  const { foreground, background } = getToneColors(useAppTheme().colors, uri ? 'primary' : 'neutral');
  const style = [styles.thumbnail, { backgroundColor: background }];
  if (uri && mimeType !== 'application/pdf') return <Image source={uri} alt="" style={style} />;

  const Icon = uri ? FileText : CloudDownload;
  return (
    <View style={style}>
      <Icon size={24} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
