import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, type ButtonAction, ButtonRow, IconButton, Screen, useAnnouncement } from '@/components';
import { overlayColors, radii, spacing, useAppTheme } from '@/theme';

import { ResultHeadline, type ResultHeadlineProps } from './ResultHeadline';
import { useOpenScanner } from '../hooks/useOpenScanner';

interface ResultLayoutProps {
  palette: { gradient: readonly [string, string]; foreground: string };
  headline: Omit<ResultHeadlineProps, 'color'>;
  /** Beside the back button. */
  petSwitcher?: ReactNode;
  /** Beside "Scan next". */
  secondaryAction?: ButtonAction;
  children: ReactNode;
}

/** The top bar keeps the verdict's colour in view while the headline and the page scroll under it. */
export function ResultLayout({
  palette,
  headline,
  petSwitcher,
  secondaryAction,
  children,
}: ResultLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top: topInset } = useSafeAreaInsets();
  const navigation = useNavigation();
  const openScanner = useOpenScanner();
  useAnnouncement(useIsFocused() ? `${headline.label}. ${headline.title}` : undefined);

  return (
    <Screen
      isFullBleed
      statusBarStyle={palette.foreground === overlayColors.foreground ? 'light' : 'dark'}
      contentStyle={styles.content}
      background={
        <LinearGradient
          colors={palette.gradient}
          start={{ x: 0.3, y: 0 }}
          end={{ x: 0.6, y: 0.65 }}
          style={styles.gradient}
        />
      }
      header={
        <View style={[styles.topBar, { paddingTop: topInset + spacing.md }]}>
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            variant="overlay"
            color={palette.foreground}
            onPress={navigation.goBack}
          />
          {petSwitcher}
        </View>
      }
      footer={
        <>
          <ButtonRow>
            {secondaryAction && <Button {...secondaryAction} variant="secondary" style={styles.button} />}
            <Button
              label={t('products.scanNext')}
              icon={ScanBarcode}
              onPress={() => openScanner({ mode: 'barcode' })}
              style={styles.button}
            />
          </ButtonRow>
          <AppText variant="footnote" tone="muted" align="center" maxFontSizeMultiplier={1.3}>
            {t('common.disclaimer')}
          </AppText>
        </>
      }
    >
      <ResultHeadline {...headline} color={palette.foreground} />
      <View style={[styles.page, { backgroundColor: colors.background }]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The lower part stays uncovered, because iOS shows it when the page is pulled past its end.
  gradient: { height: '65%' },
  topBar: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.gutter, paddingBottom: spacing.md },
  content: { paddingBottom: 0 },
  // Both buttons fit in one row at a width of 320 px.
  button: { paddingHorizontal: spacing.md },
  page: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
