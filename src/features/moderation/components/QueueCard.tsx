import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Chevron, Pill, WrapRow } from '@/components';
import { formatSubmissionDetails } from '@/features/submissions';
import { spacing } from '@/theme';
import type { ApiSchemas } from '@/types/ApiSchemas';

/** More than two lines can hold, and short enough for a screen reader. */
const EXCERPT_LENGTH = 200;

interface QueueCardProps {
  item: ApiSchemas['ModerationItem'];
  onPress: () => void;
}

export function QueueCard({ item: { submission, currentProduct }, onPress }: QueueCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="navigation">{submission.name}</AppText>
          <AppText variant="caption" tone="muted">
            {formatSubmissionDetails(submission)}
          </AppText>
        </View>
        <Chevron />
      </View>
      <AppText variant="caption" numberOfLines={2}>
        {submission.ingredientsText.slice(0, EXCERPT_LENGTH)}
      </AppText>
      <WrapRow>
        {currentProduct ? (
          <Pill tone="warning" icon={Pencil} label={t('moderation.queue.correction')} />
        ) : (
          <Pill tone="primary" icon={PackagePlus} label={t('moderation.queue.newProduct')} />
        )}
        {submission.hasPhoto ? (
          <Pill icon={Image} label={t('photos.title')} />
        ) : (
          <Pill icon={ImageOff} label={t('moderation.queue.noPhoto')} />
        )}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, gap: 2 },
});
