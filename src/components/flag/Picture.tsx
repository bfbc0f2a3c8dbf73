import { Image } from 'expo-image';
import type { ReactNode } from 'react';

export interface PictureProps {
  source: number;
  width: number;
  height: number;
}

/** A bundled picture, stretched to its size, and silent to a screen reader. */
export function Picture({ source, width, height }: PictureProps): ReactNode {
  return (
    <Image
      source={source}
      style={{ width, height }}
      contentFit="fill"
      cachePolicy="memory"
      recyclingKey={String(source)}
      accessible={false}
      accessibilityIgnoresInvertColors
    />
  );
}
