import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PillIcon from 'lucide-react-native/icons/pill';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components';
import { joinDetails } from '@/domain/text';
import { formatDietStatus } from '@/features/eliminationDiet';
import { formatWeight } from '@/features/healthRecords';
import { formatAllergy } from '@/i18n/allergens';
import { formatDisplayDate, formatDisplayNumber } from '@/i18n/format';

import type { VetReport } from '../utils/VetReport';

export function ReportContents({ report }: { report: VetReport }): ReactElement {
  const { t } = useTranslation();
  const { pet, foodCount, reactionCount, medications, currentMedications } = report;
  const diet = report.diets.at(0);
  const weightEntry = report.latestWeights.at(0);
  const pastMedicationCount = medications.length - currentMedications.length;

  const rows = [
    { icon: ShieldAlert, title: t('emergencyCard.allergies'), details: pet.allergies.map(formatAllergy) },
    {
      icon: PillIcon,
      title: t('emergencyCard.medication'),
      details: [
        ...currentMedications.map(({ title }) => title),
        pastMedicationCount > 0 && t('vetReport.pastMedicationCount', { pastMedicationCount }),
      ],
    },
    {
      icon: CalendarCheck,
      title: t('eliminationDiet.title'),
      details: diet && [
        formatDietStatus(diet, report.today),
        t('vetReport.checkCount', { count: diet.checks.length }),
        diet.challenges.length > 0 && t('vetReport.challengeCount', { count: diet.challenges.length }),
      ],
    },
    {
      icon: NotebookText,
      title: t('vetReport.diary'),
      details:
        foodCount > 0
          ? [
              t('vetReport.foodCount', { count: foodCount, countText: formatDisplayNumber(foodCount) }),
              t('vetReport.reactionCount', { count: reactionCount, countText: formatDisplayNumber(reactionCount) }),
            ]
          : [],
    },
    {
      icon: Weight,
      title: t('vetReport.weight'),
      details: weightEntry && [formatWeight(weightEntry.kg, report.weightUnit), formatDisplayDate(weightEntry.date)],
    },
  ];

  return (
    <RowGroup>
      {rows.map(({ icon, title, details = [] }) => {
        const summary = joinDetails(details);
        return (
          <ListRow
            key={title}
            icon={icon}
            tone={summary ? 'primary' : 'neutral'}
            title={title}
            subtitle={summary || t('emergencyCard.noneRecorded')}
          />
        );
      })}
    </RowGroup>
  );
}
