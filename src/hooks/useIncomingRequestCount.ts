import { useNetworkCounts } from './useNetworkCounts';

/** The link requests and introductions that wait for the company's answer. */
export function useIncomingRequestCount(): number {
  const counts = useNetworkCounts();
  return counts ? counts.incomingRequestCount + counts.incomingIntroductionCount : 0;
}
