import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { AppText, Button, Card, Divider } from '@/components';
import type { FoodAnalysis } from '@/domain/verdict';
import { fontFamilies, getToneColors, radii, spacing, useAppTheme } from '@/theme';

import { type FlaggedIngredient, HIT_STYLES } from '../utils/flaggedIngredients';
import { type LabelSpan, splitLabelText } from '../utils/splitLabelText';

/** A no-break space. Nested text takes no padding. */
const HIGHLIGHT_PADDING = '\u00A0';

interface IngredientsCardProps {
  analysis: FoodAnalysis;
  ingredients: FlaggedIngredient[];
  onExplain: (ingredient: FlaggedIngredient) => void;
}

export function IngredientsCard({ analysis, ingredients, onExplain }: IngredientsCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const paragraphs = splitLabelText(analysis, ingredients);
  const getSpanText = ({ start, end }: LabelSpan): string => analysis.displayText.slice(start, end);
  const unrecognizedSpans = paragraphs.flat().filter((span) => span.kind === 'unrecognized');
  const unrecognizedNote = t('products.ingredients.unrecognized', { count: unrecognizedSpans.length });

  function renderSpan(span: LabelSpan): ReactNode {
    const text = getSpanText(span);
    if (span.kind === 'plain') return text;
    if (span.kind === 'unrecognized') {
      return (
        <Text key={span.start} style={styles.unrecognized}>
          {text}
        </Text>
      );
    }
    const { foreground, background } = getToneColors(colors, HIT_STYLES[span.ingredient.kind].tone);
    return (
      <Text
        key={span.start}
        role="link"
        onPress={() => onExplain(span.ingredient)}
        style={[styles.highlight, { color: foreground, backgroundColor: background }]}
      >
        {HIGHLIGHT_PADDING + text + HIGHLIGHT_PADDING}
      </Text>
    );
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label" tone="muted">
        {t('products.ingredients.title')}
      </AppText>
      {(isExpanded ? paragraphs : paragraphs.slice(0, 1)).map((spans, index) => (
        <AppText key={index} style={styles.paragraph}>
          {spans.map(renderSpan)}
        </AppText>
      ))}
      {paragraphs.length > 1 && !isExpanded && (
        <Button
          variant="tonal"
          size="compact"
          label={t('products.ingredients.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {unrecognizedSpans.length > 0 && (
        <>
          <Divider />
          <AppText
            variant="caption"
            tone="muted"
            aria-label={`${unrecognizedNote} ${unrecognizedSpans.map(getSpanText).join(', ')}`}
          >
            {unrecognizedNote}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  paragraph: { lineHeight: 26 },
  highlight: { fontFamily: fontFamilies.bold, borderRadius: radii.highlight },
  unrecognized: { fontFamily: fontFamilies.bold, textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
