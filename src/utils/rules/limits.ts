export const LIMITS = {
  minPriceCents: 50,
  maxPriceCents: 500_000,
  maxDeliveryCents: 5_000,
  editionLength: 60,
  descriptionLength: 2_000,
  messageLength: 500,
  chatMessageLength: 2_000,
  ratingLength: 300,
  offersOnOneAdPerDay: 8,
  minNameLength: 2,
  maxNameLength: 30,
  titleLength: 300,
  queryLength: 300,
  wishlistItems: 100,
  alertsPerDay: 10,
  photosPerAd: 8,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 64_000_000,
  photoEdge: 1_600,
} as const;

export const PHOTO_TOO_LARGE = 'A photo can be 10 MB at most';
