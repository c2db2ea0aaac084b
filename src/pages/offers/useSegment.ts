import { useState } from 'react';
import { OFFERS_SEGMENTS, type OffersSegment, type TabParams } from '#src/utils/navigation/routes';

type Address = TabParams['Offers'];

/**
 * The segment that the address names, or else one where something waits; null until `counts` are known.
 * It is chosen once for each visit, so that answering the last offer does not turn the page.
 */
export function useSegment(address: Address, counts: Record<OffersSegment, number> | null): OffersSegment | null {
  const [visit, setVisit] = useState<{ address: Address; segment: OffersSegment } | null>(null);
  if (visit && visit.address === address) return visit.segment;

  const named = OFFERS_SEGMENTS.find(name => name === address?.box);
  const segment = named ?? (counts && (OFFERS_SEGMENTS.find(name => counts[name] > 0) ?? visit?.segment ?? 'received'));
  if (segment) setVisit({ address, segment });
  return segment;
}
