import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { buildImageSource } from '../../services/http/http-client';

const FADE_DURATION_MS = 150;

interface PlanImageProps extends Pick<ImageProps, 'allowDownscaling' | 'contentFit' | 'onError'> {
  url: string;
}

/** Fills its parent. The disk cache keeps a viewed plan available offline. */
export function PlanImage({ url, ...imageProps }: PlanImageProps): ReactElement {
  const source = useMemo(() => buildImageSource(url), [url]);

  return (
    <Image
      source={source}
      accessibilityLabel=""
      cachePolicy="memory-disk"
      contentFit="fill"
      transition={FADE_DURATION_MS}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
