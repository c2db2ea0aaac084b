import * as z from 'zod';

export const placeNameView = z.object({
  id: z.string(),
  country: z.string(),
  postcode: z.string().nullable(),
  town: z.string(),
});
export type PlaceName = z.output<typeof placeNameView>;

export const placeView = placeNameView.extend({ region: z.string(), lat: z.number(), lng: z.number() });
export type Place = z.output<typeof placeView>;
