import Check from 'lucide-react-native/icons/check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, ListRow, RowGroup, Screen, StepProgress } from '@/components';
import { useUpdateAccountMutation } from '@/store/accountApi';
import { useAccount, useAppDispatch } from '@/store/hooks';
import { accountUpdated } from '@/store/sessionSlice';
import { spacing } from '@/theme';

const STEPS = [
  { key: 'hello', mood: 'happy' },
  { key: 'verdicts', mood: 'searching' },
  { key: 'care', mood: 'idle' },
] as const;

export function IntroScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const { key, mood } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  function finishIntro(): void {
    // The screen does not wait for the server.
    dispatch(accountUpdated({ ...account, introSeen: true }));
    void updateAccount({ introSeen: true });
  }

  return (
    <Screen
      header={
        <View style={styles.header}>
          <View style={styles.progress}>
            <StepProgress step={stepIndex + 1} stepCount={STEPS.length} />
          </View>
          <Button variant="text" size="compact" label={t('common.skip')} onPress={finishIntro} />
        </View>
      }
      footer={
        <Button
          label={t(isLastStep ? 'auth.intro.start' : 'common.next')}
          onPress={isLastStep ? finishIntro : () => setStepIndex(stepIndex + 1)}
        />
      }
    >
      <EmptyState mood={mood} title={t(`auth.intro.${key}.title`)} message={t(`auth.intro.${key}.message`)} />
      {key === 'verdicts' && (
        <RowGroup>
          <ListRow
            icon={OctagonX}
            tone="error"
            title={t('auth.intro.red.title')}
            subtitle={t('auth.intro.red.message')}
          />
          <ListRow
            icon={TriangleAlert}
            tone="warning"
            title={t('auth.intro.orange.title')}
            subtitle={t('auth.intro.orange.message')}
          />
          <ListRow
            icon={Check}
            tone="success"
            title={t('auth.intro.green.title')}
            subtitle={t('auth.intro.green.message')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.gutter,
  },
  progress: { flex: 1 },
});
