import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Skeleton } from '@/components';
import { useGetSubmissionPhotoQuery } from '@/store/submissionsApi';
import { radii } from '@/theme';

import { ZoomablePhoto } from './ZoomablePhoto';

/** A submission's photo from the server, which serves it to the submitter and to moderators only. */
export function RemotePhoto({ submissionId, height }: { submissionId: string; height: number }): ReactElement {
  const { t } = useTranslation();
  const { currentData: uri, isError, refetch } = useGetSubmissionPhotoQuery(submissionId);
  if (uri) return <ZoomablePhoto uri={uri} height={height} />;
  if (!isError) return <Skeleton height={height} radius={radii.card} />;

  return (
    <Banner
      tone="warning"
      icon={ImageOff}
      message={t('submissions.photo.loadFailed')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
