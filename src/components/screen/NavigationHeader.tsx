import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import type { PressHandler } from '../Touchable';

const LEADING_ICONS = { back: ChevronLeft, close: X };

interface NavigationHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onBack?: PressHandler;
  /** Usually an IconButton. */
  action?: ReactNode;
}

/** The header of a stack screen: a centred title between a back or close button and an action. */
export function NavigationHeader({ title, leading = 'back', onBack, action }: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading !== 'none' && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            label={t(`common.${leading}`)}
            onPress={onBack ?? (() => navigation?.goBack())}
          />
        )}
      </View>
      {title ? (
        <AppText role="heading" variant="navigation" align="center" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
});
