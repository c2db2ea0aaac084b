export const AGE_RATINGS = [
  ...(['usk0', 'usk6', 'usk12', 'usk16', 'usk18'] as const),
  ...(['pegi3', 'pegi7', 'pegi12', 'pegi16', 'pegi18'] as const),
] as const;
export type AgeRating = (typeof AGE_RATINGS)[number];

export function ageOf(rating: AgeRating): number {
  return Number(rating.replace(/\D/g, ''));
}

/** As the box has it, in every language. */
export function ratingName(rating: AgeRating): string {
  return rating.toUpperCase().replace(/\d+/, ' $&');
}

/** The highest of each board, since a game can be rated anew on another platform. */
export function strictestRatings(ratings: AgeRating[]): AgeRating[] {
  return ['usk', 'pegi'].flatMap(board =>
    AGE_RATINGS.filter(each => each.startsWith(board) && ratings.includes(each)).slice(-1),
  );
}

/** The one that an ad shows: that of the stricter board. */
export function decidingRating(ratings: AgeRating[]): AgeRating | null {
  return [...ratings].sort((one, other) => ageOf(other) - ageOf(one))[0] ?? null;
}

export function isForAdults({ ageRating }: { ageRating: AgeRating | null }): boolean {
  return ageRating !== null && ageOf(ageRating) >= 18;
}

/** The ages that Browse offers to filter by. */
export const FILTER_AGES = [3, 7, 12, 16] as const;
