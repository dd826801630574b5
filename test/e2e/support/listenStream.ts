import type { Page } from '@playwright/test';

declare function reportStreamChunk(responseId: string, chunk: string): Promise<void>;

/** The fields that we read of `google.firestore.v1.ListenResponse`. */
export interface ListenResponse {
  targetChange?: {
    targetChangeType?: 'NO_CHANGE' | 'ADD' | 'REMOVE' | 'CURRENT' | 'RESET';
    targetIds?: number[];
  };
  documentChange?: {
    document: { name: string; updateTime: string };
    targetIds?: number[];
    removedTargetIds?: number[];
  };
  documentDelete?: { document: string; removedTargetIds?: number[] };
  documentRemove?: { document: string; removedTargetIds?: number[] };
}

interface ListenStream {
  /** Grows as responses arrive. */
  responses: readonly ListenResponse[];
  countDocuments(): number;
}

/** A WebChannel frame is a length, a newline and that many characters of JSON. */
function splitFrames(text: string): { frames: unknown[][]; remainder: string } {
  const frames: unknown[][] = [];
  let remainder = text;
  while (remainder.includes('\n')) {
    const startIndex = remainder.indexOf('\n') + 1;
    const endIndex = startIndex + Number(remainder.slice(0, startIndex));
    if (endIndex > remainder.length) break;
    frames.push(JSON.parse(remainder.slice(startIndex, endIndex)));
    remainder = remainder.slice(endIndex);
  }
  return { frames, remainder };
}

/** A frame holds `[sequenceNumber, payloads]` pairs, or only numbers if it is an acknowledgment. */
function listResponses(frame: unknown[]): ListenResponse[] {
  return frame
    .flatMap((item) => (Array.isArray(item) ? item[1] : []))
    .filter((payload) => payload instanceof Object);
}

/** Records Firestore's listen stream from the next page load on. */
export async function recordListenStream(page: Page): Promise<ListenStream> {
  const responses: ListenResponse[] = [];
  const remaindersByResponseId = new Map<string, string>();
  await page.exposeFunction('reportStreamChunk', (responseId: string, chunk: string) => {
    const text = (remaindersByResponseId.get(responseId) ?? '') + chunk;
    const { frames, remainder } = splitFrames(text);
    remaindersByResponseId.set(responseId, remainder);
    responses.push(...frames.flatMap(listResponses));
  });
  await page.addInitScript(() => {
    const originalFetch = window.fetch;
    window.fetch = async (input, options) => {
      const response = await originalFetch(input, options);
      const body = response.url.includes('/Listen/channel') && response.ok && response.clone().body;
      if (body) {
        const responseId = crypto.randomUUID();
        const recorder = new WritableStream<string>({
          write(chunk) {
            return reportStreamChunk(responseId, chunk);
          },
        });
        // The SDK ends each request by aborting it, which rejects the pipe.
        void Promise.allSettled([body.pipeThrough(new TextDecoderStream()).pipeTo(recorder)]);
      }
      return response;
    };
  });

  return {
    responses,
    countDocuments: () =>
      responses.filter((response) => response.documentChange ?? response.documentRemove).length,
  };
}
