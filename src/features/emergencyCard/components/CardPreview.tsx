import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import type { Pet } from '@/domain/records';
import { PetAvatar } from '@/features/pets';
import { printColors, radii, shadows, spacing, useAppTheme } from '@/theme';

import { CardSectionView } from './CardSectionView';
import type { CardContent } from '../utils/cardContent';

const MAX_LARGE_TITLE_LENGTH = 10;

interface CardPreviewProps {
  pet: Pet;
  content: CardContent;
  /** The view to capture. It is opaque and has square corners, since messengers draw transparency as black. */
  ref: Ref<View>;
}

export function CardPreview({ pet, content, ref }: CardPreviewProps): ReactElement {
  const { colors } = useAppTheme();
  const titleVariant = content.title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title';

  return (
    <View style={[styles.frame, { borderColor: colors.outlineVariant }]}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <View style={styles.header}>
          <PetAvatar pet={pet} size={68} />
          <View style={styles.headerText}>
            <AppText variant="label" color={printColors.headerAccent}>
              {content.eyebrow}
            </AppText>
            <AppText role="heading" variant={titleVariant} color={printColors.onHeader}>
              {content.title}
            </AppText>
            <AppText variant="caption" color={printColors.onHeader}>
              {content.subtitle}
            </AppText>
          </View>
        </View>
        <View style={styles.body}>
          {content.sections.map((section, index) => (
            <CardSectionView key={section.title} section={section} isFirst={index === 0} />
          ))}
          <AppText variant="footnote" color={printColors.mutedText}>
            {content.footer}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.largeCard, borderWidth: 1, boxShadow: shadows.card },
  card: { backgroundColor: printColors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: printColors.header,
  },
  headerText: { flex: 1, gap: 2 },
  body: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
