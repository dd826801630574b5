import type { ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { StartupError } from './StartupError';

// firebase-debug.log in the stack's cache directory keeps these lines.
const ROUTINE_LINE_PATTERNS = [
  /^\s*$/,
  /[│─]|Emulator Hub|Other reserved ports|Issues\? Report them/,
  /Serving at port|Your requested "node" version|will drop support for Java/,
  /Cloud Functions triggers|"severity":"DEBUG"/,
];

/** Start-up output is shown only on failure. Later output, such as function logs, is forwarded. */
export function waitUntilReady(firebaseProcess: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let startupOutput = '';
    let isReady = false;

    function rejectWithOutput(): void {
      reject(new StartupError(`${startupOutput}\nThe Firebase emulators did not start.`));
    }

    function handleStartupLine(line: string): void {
      startupOutput += `${line}\n`;
      isReady = line.includes('All emulators ready');
      if (!isReady) return;
      if (startupOutput.includes('Failed to load function definition')) rejectWithOutput();
      else resolve();
    }

    function handleLine(line: string): void {
      if (!isReady) handleStartupLine(line);
      else if (!ROUTINE_LINE_PATTERNS.some((pattern) => pattern.test(line))) console.log(line);
    }

    for (const stream of [firebaseProcess.stdout, firebaseProcess.stderr]) {
      if (stream) createInterface(stream).on('line', handleLine);
    }
    firebaseProcess.on('close', rejectWithOutput);
  });
}
