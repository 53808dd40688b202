import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, radii, sizes, useAppTheme, type Tone } from '@/theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon: Icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { foreground, background } = getToneColors(useAppTheme().colors, tone);

  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon size={sizes.icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
