import type { GetResults, PostBody, PostPath, PostResults } from './api';

/** A typed client of the sandbox's routes, for its page and for tests. */
export class SandboxClient {
  constructor(private readonly baseUrl: string) {}

  get<Path extends keyof GetResults>(
    path: Path,
    query: Record<string, string> = {},
  ): Promise<GetResults[Path]> {
    return this.sendRequest(`${path}?${new URLSearchParams(query)}`);
  }

  post<Path extends PostPath>(path: Path, body: PostBody<Path>): Promise<PostResults[Path]> {
    return this.sendRequest(path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  }

  private async sendRequest<Result>(path: string, options?: RequestInit): Promise<Result> {
    const response = await fetch(this.baseUrl + path, options);
    const body = await response.json();
    if (!response.ok) throw new Error(body.error);
    return body;
  }
}
