import { createEmptyProgress } from '../../../domain/lessons/progress';
import { setUpFamily } from '../support/setup';

/** Writes the document that the kid's app writes. */
async function saveProgress(family, kid) {
  const progress = { ...createEmptyProgress(kid.id), completedLessonIds: ['payday'] };
  await family.reference.collection('lessonProgress').doc(kid.id).set(progress);
  return progress;
}

test('lessons are on only for the kid that a parent turned them on for', async () => {
  const { family, parent, kid } = await setUpFamily();
  await family.addKid();

  await parent.run('setLessons', { kidId: kid.id, enabled: true });

  expect(await family.listDocuments('kids', { lessonsEnabled: true })).toMatchObject([
    { id: kid.id },
  ]);
});

test('turning lessons off keeps the progress', async () => {
  const { family, parent, kid } = await setUpFamily();
  const progress = await saveProgress(family, kid);

  await parent.run('setLessons', { kidId: kid.id, enabled: false });

  expect(await family.getDocument('lessonProgress', kid.id)).toEqual(progress);
});

test('the family export includes the progress', async () => {
  const { family, parent, kid } = await setUpFamily();
  const progress = await saveProgress(family, kid);

  const { text } = await parent.run('exportFamilyData');

  expect(JSON.parse(text).lessonProgress).toEqual([progress]);
});

test('removing a kid deletes their progress', async () => {
  const { family, parent, kid } = await setUpFamily();
  await saveProgress(family, kid);

  await parent.run('removeKid', { kidId: kid.id });

  expect(await family.listDocuments('lessonProgress')).toEqual([]);
});
