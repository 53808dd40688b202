import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Skeleton, ZoomablePhoto } from '@/components';
import { useGetSubmissionPhotoQuery } from '@/store/submissionsApi';
import { radii } from '@/theme';

/** A submission's photo from the server, which serves it to the submitter and to moderators only. */
export function RemotePhoto({ submissionId, height }: { submissionId: string; height: number }): ReactElement {
  const { t } = useTranslation();
  const { currentData: uri, isError, refetch } = useGetSubmissionPhotoQuery(submissionId);
  if (uri) return <ZoomablePhoto uri={uri} label={t('submissions.photo.label')} height={height} />;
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
