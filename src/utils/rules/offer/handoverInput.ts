import { z } from 'zod';
import { saying, textField } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanLine } from '#src/utils/rules/core/text';
import type { Phrase } from '#src/utils/text/phrase';

const line = (problem: Phrase): z.ZodString => textField(LIMITS.addressLineLength, cleanLine).min(1, saying(problem));

export const meetingInput = z.object({
  at: z.iso.datetime({ offset: true, error: saying('invalid.meetingTime') }),
  place: line('invalid.meetingPlace'),
});
export type MeetingInput = z.output<typeof meetingInput>;

export const addressInput = z.object({
  name: line('invalid.addressLine'),
  street: line('invalid.addressLine'),
  postcode: line('invalid.addressLine'),
  town: line('invalid.addressLine'),
  country: line('invalid.addressLine'),
});
export type Address = z.output<typeof addressInput>;
export const ADDRESS_FIELDS = addressInput.keyof().options;

/** Each one's name, and the start of its tracking page's address. */
export const CARRIERS = {
  dhl: ['DHL', 'https://www.dhl.de/de/privatkunden/pakete-empfangen/verfolgen.html?piececode='],
  hermes: ['Hermes', 'https://www.myhermes.de/empfangen/sendungsverfolgung/sendungsinformation#'],
  dpd: ['DPD', 'https://tracking.dpd.de/status/en_DE/parcel/'],
  gls: ['GLS', 'https://gls-group.com/DE/de/paketverfolgung?match='],
  ups: ['UPS', 'https://www.ups.com/track?tracknum='],
  other: null,
} as const;
export type Carrier = keyof typeof CARRIERS;
export const CARRIER_IDS = Object.keys(CARRIERS) as Carrier[];

export const shipmentInput = z.object({
  carrier: z
    .string(saying('invalid.carrier'))
    .trim()
    .toLowerCase()
    .pipe(z.enum(CARRIER_IDS, saying('invalid.carrier'))),
  // Receipts print it in groups.
  trackingNumber: z
    .string(saying('invalid.trackingNumber'))
    .overwrite(typed => typed.replace(/[\s.-]/g, '').toUpperCase())
    .regex(/^[A-Z\d]{0,40}$/, saying('invalid.trackingNumber'))
    .nullish()
    .transform(number => number || null),
});
export type Shipment = z.output<typeof shipmentInput>;

export function trackingUrl({ carrier, trackingNumber }: Shipment): string | null {
  return trackingNumber && CARRIERS[carrier] && CARRIERS[carrier][1] + trackingNumber;
}
