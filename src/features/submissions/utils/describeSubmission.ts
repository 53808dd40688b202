import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { getLocalDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { i18n } from '@/i18n';
import { formatDisplayDate } from '@/i18n/format';
import type { Submission } from '@/services/database/submissions';
import type { Tone } from '@/theme';

interface StatusStyle {
  icon: LucideIcon;
  tone: Tone;
}

const STATUS_STYLES: Record<Submission['status'] | 'duplicate', StatusStyle> = {
  queued: { icon: CloudUpload, tone: 'neutral' },
  duplicate: { icon: Users, tone: 'warning' },
  refused: { icon: TriangleAlert, tone: 'warning' },
  superseded: { icon: Users, tone: 'neutral' },
  pending: { icon: Clock, tone: 'primary' },
  approved: { icon: BadgeCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'error' },
};

export function describeStatus(submission: Submission): StatusStyle & { label: string; message: string } {
  const isDuplicate = submission.status === 'refused' && submission.refusalCode === 'already_under_review';
  const key = isDuplicate ? 'duplicate' : submission.status;
  return {
    ...STATUS_STYLES[key],
    label: i18n.t(`submissions.status.${key}.label`),
    message: i18n.t(`submissions.status.${key}.message`, { reason: submission.rejectReason }),
  };
}

/** Returns null unless a pending submission's photo has not reached the moderators. */
export function describePhotoStatus({ status, photoFileName, refusalCode }: Submission): string | null {
  if (status !== 'pending') return null;
  if (photoFileName) return i18n.t('submissions.photo.queued');
  if (refusalCode === 'storage_full') return i18n.t('submissions.photo.storageFull');
  return refusalCode && i18n.t('submissions.photo.refused');
}

export function formatSubmissionDetails({ brand, createdAt }: Pick<Submission, 'brand' | 'createdAt'>): string {
  return joinDetails([brand, formatDisplayDate(getLocalDate(createdAt))]);
}
