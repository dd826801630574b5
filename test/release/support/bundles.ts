// Metro prefixes a project file with "/", and esbuild, which runs in functions/, with "../".
const PROJECT_ROOT_PREFIX = /^(\/|\.\.\/)/;
const DEVELOPMENT_PATH = /^(dev|test|bench)\/|\.test\.tsx?$/;

/** Lists the paths in `sourcePaths` that must not be in a production bundle. */
export function listDevelopmentSources(sourcePaths) {
  return sourcePaths.filter((sourcePath) =>
    DEVELOPMENT_PATH.test(sourcePath.replace(PROJECT_ROOT_PREFIX, '')),
  );
}
