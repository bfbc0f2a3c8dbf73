import type { ReactNode, SyntheticEvent } from 'react';

import type { PictureProps } from './Picture';

/** A browser would otherwise leave a picture that is out of sight to be decoded in the frame that first shows it. */
function decode({ currentTarget }: SyntheticEvent<HTMLImageElement>): void {
  currentTarget.decode().catch(() => undefined);
}

/** In a browser, expo-image draws an empty frame first and takes three renders for each picture. */
export function Picture({ source, width, height }: PictureProps): ReactNode {
  // Here a bundled picture is an object with its address. The key keeps a recycled row from showing its former flag.
  const { uri } = source as unknown as { uri: string };
  return <img key={uri} src={uri} alt="" draggable={false} style={{ width, height }} onLoad={decode} />;
}
