export class DownloadError extends Error {}

/** Marks the failure to fetch a screen's code, which a browser reports as a TypeError, apart from a fault in it. */
export function downloaded<Module>(loading: Promise<Module>): Promise<Module> {
  return loading.catch((error: Error) => {
    throw /dynamically imported module|Importing a module script|preload/.test(error.message)
      ? new DownloadError(error.message)
      : error;
  });
}
