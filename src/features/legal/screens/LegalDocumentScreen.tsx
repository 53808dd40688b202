import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconTile, NavigationHeader, Screen } from '@/components';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

const DOCUMENT_ICONS = { privacy: ShieldCheck, terms: FileText };

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  const sections = t(`legal.${document}`, { returnObjects: true });

  return (
    <Screen header={<NavigationHeader title={t(`legal.titles.${document}`)} />}>
      <Card tint="purple" style={styles.summary}>
        <IconTile icon={DOCUMENT_ICONS[document]} />
        <AppText variant="row" style={styles.summaryText}>
          {t(`legal.summaries.${document}`)}
        </AppText>
      </Card>
      {Object.values(sections).map(({ title, paragraphs }) => (
        <View key={title} style={styles.section}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} tone="muted" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row' },
  summaryText: { flex: 1 },
  section: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
