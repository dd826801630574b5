const { execFileSync } = require('node:child_process');

/** Compiles global.css as Metro does for a phone, and passes the result to the test workers. */
module.exports = async function compileStyles({ rootDir }) {
  process.env.COMPILED_NATIVE_CSS = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    cwd: rootDir,
    env: { ...process.env, NATIVEWIND_OS: 'native' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
};
