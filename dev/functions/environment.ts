/** Call only while a function runs: the emulator omits these variables during discovery. */
export function getSandboxVariable(name: 'SANDBOX_URL' | 'SANDBOX_CLOCK_FILE'): string {
  const { [name]: value } = process.env;
  if (!value) throw new Error(`${name} is not set. Start the emulators with \`npm run dev\`.`);
  return value;
}
