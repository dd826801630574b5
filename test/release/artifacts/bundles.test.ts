// Reads the output of the functions build and of `expo export --source-maps`. See .ci/run.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { listDevelopmentSources } from '../support/bundles';
import { readProjectFile, ROOT_DIRECTORY } from '../support/productSource';

function listAppSources(platform) {
  const outputDirectory = path.join('dist', platform);
  return readdirSync(path.join(ROOT_DIRECTORY, outputDirectory), { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readProjectFile(path.join(outputDirectory, fileName))).sources,
    );
}

test.each(['web', 'ios', 'android'])('the %s bundle holds no development code', (platform) => {
  const sourcePaths = listAppSources(platform);

  expect(sourcePaths).toContain('/domain/money/cents.ts');
  expect(listDevelopmentSources(sourcePaths)).toEqual([]);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test("holds Firebase's React Native builds", () => {
    expect(listAppSources(platform)).toEqual(
      expect.arrayContaining([
        '/node_modules/@firebase/auth/dist/rn/index.js',
        '/node_modules/@firebase/firestore/dist/index.rn.js',
      ]),
    );
  });

  // With two, Auth registers with one and the app fails at launch on the other.
  test('holds one build of @firebase/app', () => {
    expect(
      listAppSources(platform).filter((sourcePath) => sourcePath.includes('/@firebase/app/')),
    ).toHaveLength(1);
  });

  test("holds none of the app's web implementations", () => {
    expect(
      listAppSources(platform).filter((sourcePath) => /^\/src\/.*\.web\.tsx?$/.test(sourcePath)),
    ).toEqual([]);
  });
});

test('the functions bundle holds no development code', () => {
  const sourcePaths = Object.keys(
    JSON.parse(readProjectFile('functions/lib/metafile.json')).inputs,
  );

  expect(sourcePaths).toContain('../domain/money/cents.ts');
  expect(listDevelopmentSources(sourcePaths)).toEqual([]);
});

test.each([
  '/dev/app/localPushSender.ts',
  '../dev/fakes/FakeBank.ts',
  '../test/backend/support/inputs.ts',
  'src/auth/pinHash.test.ts',
])('the check finds %s', (sourcePath) => {
  expect(listDevelopmentSources([sourcePath, '/node_modules/expo/dev/a.js'])).toEqual([sourcePath]);
});
