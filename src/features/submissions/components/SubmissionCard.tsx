import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, Pill } from '@/components';
import type { Submission } from '@/services/database/submissions';
import { spacing } from '@/theme';

import { SubmissionActions } from './SubmissionActions';
import { SubmissionVerdictRow } from './SubmissionVerdictRow';
import { describePhotoStatus, describeStatus, formatSubmissionDetails } from '../utils/describeSubmission';

export function SubmissionCard({ submission }: { submission: Submission }): ReactElement {
  const { icon, tone, label, message } = describeStatus(submission);
  const photoStatus = describePhotoStatus(submission);
  const isRejected = submission.status === 'rejected';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="navigation">
            {submission.name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatSubmissionDetails(submission)}
          </AppText>
        </View>
        <Pill icon={icon} tone={tone} label={label} />
      </View>
      <AppText variant={isRejected ? 'body' : 'caption'} tone={isRejected ? 'neutral' : 'muted'}>
        {photoStatus ? `${message} ${photoStatus}` : message}
      </AppText>
      <SubmissionActions submission={submission} />
      {!isRejected && (
        <View style={styles.verdict}>
          <Divider />
          <SubmissionVerdictRow barcode={submission.barcode} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { maxWidth: '100%', gap: 2 },
  verdict: { gap: spacing.xs, marginBottom: -spacing.md },
});
