import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import type { GetResults } from '../api';
import { SandboxClient } from '../SandboxClient';

/** Resolves to the message that reports its result. */
export type Action = () => Promise<string>;

interface Toast {
  message: string;
  isError: boolean;
}

interface SandboxContextValue {
  /** Changes after each action, which refreshes the queries. */
  actionCount: number;
  runAction(action: Action): Promise<void>;
  setToast(toast: Toast): void;
}

const POLL_INTERVAL_MS = 2000;
const TOAST_DURATION_MS = 6000;

export const client = new SandboxClient('');

const SandboxContext = createContext<SandboxContextValue | null>(null);

export function SandboxProvider({ children }: { children: ReactNode }): ReactElement {
  const [actionCount, setActionCount] = useState(0);
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  async function runAction(action: Action): Promise<void> {
    await action().then(
      (message) => setToast({ message, isError: false }),
      (error: Error) => setToast({ message: error.message, isError: true }),
    );
    setActionCount((count) => count + 1);
  }

  return (
    <SandboxContext value={{ actionCount, runAction, setToast }}>
      {children}
      <div role="status">
        {toast && <p className={toast.isError ? 'toast error' : 'toast'}>{toast.message}</p>}
      </div>
    </SandboxContext>
  );
}

export function useSandbox(): SandboxContextValue {
  const value = useContext(SandboxContext);
  if (!value) throw new Error('useSandbox requires a SandboxProvider');
  return value;
}

/** Polls `path`, unless it is null or the tab is hidden. Returns null until the first response. */
export function useSandboxQuery<Path extends keyof GetResults>(
  path: Path | null,
  familyId?: string,
): GetResults[Path] | null {
  const { actionCount, setToast } = useSandbox();
  const [result, setResult] = useState<GetResults[Path] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function fetchResult(): void {
      if (!path || document.hidden) return;
      client.get(path, familyId ? { familyId } : {}).then(
        (nextResult) => isCurrent && setResult(nextResult),
        (error: Error) => setToast({ message: `Can't refresh: ${error.message}`, isError: true }),
      );
    }

    fetchResult();
    const interval = setInterval(fetchResult, POLL_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearInterval(interval);
    };
  }, [path, familyId, actionCount, setToast]);

  return result;
}
