import OctagonX from 'lucide-react-native/icons/octagon-x';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components';
import { printColors, radii, spacing } from '@/theme';

import type { CardSection } from '../utils/cardContent';

const TONE_ICONS = { error: OctagonX, primary: Utensils };

export function CardSectionView({ section, isFirst }: { section: CardSection; isFirst: boolean }): ReactElement {
  const { title, tone, lines } = section;
  const Icon = tone && TONE_ICONS[tone];
  const color = printColors[tone ?? 'text'];
  const boxStyle = tone && [styles.box, { backgroundColor: printColors[`${tone}Container`] }];

  return (
    <View style={[styles.section, boxStyle ?? (!isFirst && styles.divided)]}>
      <View style={styles.header}>
        {Icon && <Icon size={16} color={color} />}
        <AppText role="heading" variant="label" color={printColors[tone ?? 'mutedText']}>
          {title}
        </AppText>
      </View>
      {lines.map(({ term, text }, index) => (
        <View key={index} accessible style={styles.line}>
          {term ? (
            <AppText variant={tone === 'error' ? 'section' : 'row'} color={color} style={styles.text}>
              {term}
            </AppText>
          ) : null}
          {text ? (
            <AppText variant={tone ? 'caption' : 'body'} color={color} style={styles.text}>
              {text}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  box: { padding: spacing.md, borderRadius: radii.input },
  divided: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: printColors.divider },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  text: { maxWidth: '100%' },
});
