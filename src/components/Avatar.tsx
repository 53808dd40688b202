import { Image } from 'expo-image';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Species } from '@/domain/records';
import { radii, speciesColors } from '@/theme';

const SPECIES_ICONS = { cat: Cat, dog: Dog };

interface AvatarProps {
  species: Species;
  photoUri?: string | null;
  size?: number;
}

/** Decorative. The photo covers the species icon, which stays visible while it loads or if it is missing. */
export function Avatar({ species, photoUri, size = 64 }: AvatarProps): ReactElement {
  const Icon = SPECIES_ICONS[species];
  const { foreground, background } = speciesColors[species];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: background }]}>
      <Icon size={Math.round(size * 0.56)} color={foreground} strokeWidth={1.75} />
      {photoUri ? (
        <Image source={{ uri: photoUri }} recyclingKey={photoUri} contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.pill },
});
