import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { findChorePhotoUri, saveChorePhoto } from '../../../src/services/chorePhotos';
import { shareTextFile } from '../../../src/services/share';
import { wipeMemberData } from '../../../src/services/wipeMemberData';

const AVA_PHOTO = { kidId: 'ava', fileName: 'dishes.jpg' };
const LEO_PHOTO = { kidId: 'leo', fileName: 'trash.jpg' };
const STATEMENT = { text: 'Date,Amount\n', fileName: 'statement.csv', mimeType: 'text/csv' };

async function capturePhoto(photoKey) {
  const capturedFile = new File(Paths.cache, 'picture.jpg');
  capturedFile.create({ intermediates: true });
  await saveChorePhoto(photoKey, capturedFile.uri);
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

afterEach(() => Promise.all(['ava', 'leo'].map(wipeMemberData)));

test('a saved photo is in the document directory', async () => {
  await capturePhoto(AVA_PHOTO);

  expect(await findChorePhotoUri(AVA_PHOTO)).toBe(
    `${Paths.document.uri}chore-photos/ava/dishes.jpg`,
  );
});

test("a fileName with a directory part does not reach another kid's photo", async () => {
  await capturePhoto(LEO_PHOTO);

  expect(await findChorePhotoUri({ kidId: 'ava', fileName: '../leo/trash.jpg' })).toBeNull();
});

test("wipeMemberData deletes only that member's photos", async () => {
  await capturePhoto(AVA_PHOTO);
  await capturePhoto(LEO_PHOTO);

  await wipeMemberData('ava');

  expect(await findChorePhotoUri(AVA_PHOTO)).toBeNull();
  expect(await findChorePhotoUri(LEO_PHOTO)).not.toBeNull();
});

test('shareTextFile shares a file that holds the text', async () => {
  await shareTextFile(STATEMENT);

  expect(await getSharedFile().text()).toBe(STATEMENT.text);
});

test('shareTextFile replaces an earlier file of the same name', async () => {
  await shareTextFile(STATEMENT);

  await shareTextFile({ ...STATEMENT, text: 'Date\n' });

  expect(await getSharedFile().text()).toBe('Date\n');
});

test('wipeMemberData deletes shared files', async () => {
  await shareTextFile(STATEMENT);

  await wipeMemberData('jordan');

  expect(getSharedFile().exists).toBe(false);
});
