import type { PretendTips } from './pretendTips';

// Metro drops the require from a released build only if the condition is spelled out beside it.
const standIn: PretendTips | null =
  __DEV__ || process.env.EXPO_PUBLIC_STAND_INS === '1'
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports
      new (require('./pretendTips').PretendTips)()
    : null;

export const tipService = standIn;
export const tipStandIn = standIn;
