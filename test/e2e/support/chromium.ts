import which from 'which';

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    which.sync('chromium', { nothrow: true }) ||
    which.sync('chromium-browser', { nothrow: true });
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
