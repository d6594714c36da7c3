import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, sizes } from '../../themes/dimensions';
import { createThemedStyles, useColors } from '../../themes/theme';
import { PlanImage } from './PlanImage';

interface PlanThumbnailProps {
  /** A floor's `planThumbnailUrl`. An icon shows while there is no image. */
  url?: string | null;
  size?: number;
}

export function PlanThumbnail({ url, size = sizes.touchTarget }: PlanThumbnailProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      <MapIcon size={sizes.icon} color={colors.textMuted} />
      {url ? <PlanImage url={url} contentFit="cover" /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.badge,
    backgroundColor: colors.border,
  },
}));
