import type { HostInstance } from 'react-native';

/** `offered`: the system's share sheet opened, and what the user did there is their affair. */
export type ShareOutcome = 'offered' | 'copied' | 'downloaded';

/** Both reject when nothing could be shared. */
export interface Sharing {
  shareText(text: string): Promise<ShareOutcome>;
  sharePicture(view: HostInstance, picture: { title: string; fileName: string }): Promise<ShareOutcome>;
}
