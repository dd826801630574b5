import type { Page } from '@playwright/test';

declare function reportStreamChunk(chunk: string): Promise<void>;

/** Records Firestore's listen stream from the next page load on, and returns counters over it. */
export async function recordListenStream(page: Page) {
  let streamText = '';
  await page.exposeFunction('reportStreamChunk', (chunk: string) => {
    streamText += chunk;
  });
  await page.addInitScript(() => {
    const originalFetch = window.fetch;
    window.fetch = async (input, options) => {
      const response = await originalFetch(input, options);
      const body = response.url.includes('/Listen/channel') && response.clone().body;
      if (body) {
        const recorder = new WritableStream<string>({
          write(chunk) {
            return reportStreamChunk(chunk);
          },
        });
        // The SDK ends each request by aborting it, which rejects the pipe.
        void Promise.allSettled([body.pipeThrough(new TextDecoderStream()).pipeTo(recorder)]);
      }
      return response;
    };
  });

  const countMatches = (pattern: RegExp) => streamText.match(pattern)?.length ?? 0;
  return {
    countDocuments: () => countMatches(/"document(Change|Remove)"/g),
    /** Counts a document version once per listener. The emulator resends a result on each change. */
    countDocumentVersions: () =>
      new Set(streamText.match(/"documentChange".*?"updateTime".*?\]/gs)).size,
    countListeners: () => countMatches(/"targetChangeType":\s*"ADD"/g),
  };
}
