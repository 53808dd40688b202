import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  ErrorState,
  LoadingState,
  NavigationHeader,
  Screen,
  Section,
  SegmentedControl,
} from '@/components';
import { MissingPetScreen, PetAvatar } from '@/features/pets';
import type { ScreenProps } from '@/types/navigation';

import { ReportContents } from '../components/ReportContents';
import { REPORT_PERIODS, useVetReport } from '../hooks/useVetReport';

export function VetReportScreen({ route }: ScreenProps<'VetReport'>): ReactElement {
  const { t } = useTranslation();
  const { pet, report, period, isError, isSharing, setPeriod, refetch, shareReport } = useVetReport(route.params.petId);
  if (!pet) return <MissingPetScreen />;

  const fallback = isError ? <ErrorState isCompact onRetry={refetch} /> : <LoadingState rowCount={5} />;

  return (
    <Screen
      header={<NavigationHeader title={t('vetReport.title')} />}
      footer={
        <Button
          icon={FileText}
          label={t('vetReport.share')}
          isDisabled={!report}
          isLoading={isSharing}
          onPress={shareReport}
        />
      }
    >
      <Card tint="purple" style={styles.introduction}>
        <PetAvatar pet={pet} />
        <View style={styles.text}>
          <AppText role="heading" variant="section">
            {t('vetReport.heading', { name: pet.name })}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t('vetReport.message')}
          </AppText>
        </View>
      </Card>
      <SegmentedControl
        label={t('vetReport.period')}
        options={REPORT_PERIODS.map((value) => ({ value, label: t(`vetReport.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <Section title={t('vetReport.contents')}>{report ? <ReportContents report={report} /> : fallback}</Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
