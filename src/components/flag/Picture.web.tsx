import type { ReactNode } from 'react';

import type { PictureProps } from './Picture';

/** In a browser, expo-image draws an empty frame first and takes three renders for each picture. */
export function Picture({ source, width, height }: PictureProps): ReactNode {
  // Here a bundled picture is an object with its address. The key keeps a recycled row from showing its former flag.
  const { uri } = source as unknown as { uri: string };
  return <img key={uri} src={uri} alt="" draggable={false} style={{ width, height }} />;
}
