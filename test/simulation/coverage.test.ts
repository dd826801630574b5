import { commandContracts } from '../../domain/commands';
import { listJobs } from '../../functions/src/core/jobs';
import { features } from '../../functions/src/features';
import { areas, operations } from './areas';

test('every command has an operation', () => {
  const coveredNames = Object.entries(operations).flatMap(
    ([name, { commandNames = [name] }]) => commandNames,
  );

  expect(Object.keys(commandContracts).filter((name) => !coveredNames.includes(name))).toEqual([]);
});

test('every job has a model', () => {
  const modeledNames = areas.flatMap((area) => Object.keys(area.jobs ?? {}));

  expect(modeledNames.sort()).toEqual(
    listJobs({ features })
      .map(({ name }) => name)
      .sort(),
  );
});

test('no two areas define an operation of the same name', () => {
  expect(areas.flatMap((area) => Object.keys(area.operations ?? {}))).toEqual(
    Object.keys(operations),
  );
});
