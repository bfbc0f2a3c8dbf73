import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { send } from '@/state/course';
import { onboardedAtom } from '@/state/courseViews';

/** During onboarding the navigator shows Home by itself once the scan is over. Later there is a screen to go back to. */
export function useCloseScan(event: 'skipScan' | 'leave'): () => void {
  const navigation = useNavigation();
  const onboarded = useAtomValue(onboardedAtom);
  return () => (onboarded ? navigation.goBack() : void send({ type: event }));
}
