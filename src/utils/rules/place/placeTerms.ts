export function unknownPlace(typed: string): string {
  return /\d/.test(typed)
    ? 'We don’t know this postcode. Try typing the town instead'
    : 'We don’t know this town. Try its English name, a larger town nearby or a postcode';
}
