import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentExport } from '@/components';
import { addLocalMonths } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';
import { useCurrentMedications } from '@/features/reminders';
import type { PetProfile } from '@/services/database/pets';
import { useToday } from '@/services/useToday';
import { useAccount, usePreferences } from '@/store/hooks';
import { usePet } from '@/store/petHooks';
import { useGetReportRecordsQuery } from '@/store/vetReportApi';

import { renderReportHtml } from '../utils/renderReportHtml';
import type { VetReport } from '../utils/VetReport';

export const REPORT_PERIODS = ['quarter', 'year', 'all'] as const;
type ReportPeriod = (typeof REPORT_PERIODS)[number];

const PERIOD_MONTH_COUNTS = { quarter: 3, year: 12 };

interface VetReportState {
  pet: PetProfile | undefined;
  /** Undefined until every query has succeeded. */
  report: VetReport | undefined;
  period: ReportPeriod;
  isError: boolean;
  isSharing: boolean;
  setPeriod: (period: ReportPeriod) => void;
  refetch: () => unknown;
  shareReport: () => Promise<void>;
}

function getPeriodStartDate(period: ReportPeriod, today: LocalDate): LocalDate | null {
  return period === 'all' ? null : addLocalMonths(today, -PERIOD_MONTH_COUNTS[period]);
}

export function useVetReport(petId: string): VetReportState {
  const { t } = useTranslation();
  const today = useToday();
  const pet = usePet(petId);
  const owner = useAccount();
  const { weightUnit } = usePreferences();
  const [period, setPeriod] = useState<ReportPeriod>('quarter');
  const startDate = getPeriodStartDate(period, today);
  const { currentData: records, ...recordsQuery } = useGetReportRecordsQuery({ petId, startDate });
  const { medications: currentMedications, ...medicationsQuery } = useCurrentMedications(petId);
  const isError = recordsQuery.isError || medicationsQuery.isError;
  const isLoaded = !isError && pet && records && currentMedications;
  const report = isLoaded ? { ...records, pet, owner, currentMedications, weightUnit, startDate, today } : undefined;

  const { isPending: isSharing, startExport: shareReport } = useDocumentExport(async (documents) => {
    if (!report) return;
    const fileName = `${t('vetReport.fileName', { name: report.pet.name })} ${today}.pdf`;
    await documents.sharePdf({ html: renderReportHtml(report), fileName });
  });

  return {
    pet,
    report,
    period,
    isError,
    isSharing,
    setPeriod,
    shareReport,
    refetch: () => Promise.all([recordsQuery.refetch(), medicationsQuery.refetch()]),
  };
}
