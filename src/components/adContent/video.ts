const YOUTUBE =
  /^https?:\/\/(?:(?:www\.|m\.)?youtube(?:-nocookie)?\.com\/(?:watch\?(?:.*&)?v=|embed\/|shorts\/)|youtu\.be\/)([\w-]{6,20})/;

/** The player's address for a YouTube link, or null for any other video. */
export function embedUrl(videoUrl: string): string | null {
  const id = YOUTUBE.exec(videoUrl)?.[1];
  return id ? `https://www.youtube-nocookie.com/embed/${id}?autoplay=1&playsinline=1&rel=0` : null;
}

export function videoSearchUrl(words: string): string {
  return `https://www.youtube.com/results?search_query=${encodeURIComponent(words)}`;
}
