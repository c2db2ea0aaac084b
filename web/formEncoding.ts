// Takes the place of qs in the build. superagent brings it only for form bodies, and the app sends JSON.
export function stringify(fields: Record<string, string>): string {
  return new URLSearchParams(fields).toString();
}
