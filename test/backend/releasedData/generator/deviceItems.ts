import { sessionSchema } from '../../../../domain/auth/session';
import {
  getSessionItem,
  getSharedDeviceItem,
  themeSettingItem,
} from '../../../../src/services/deviceStorage';
import { persistBalances } from '../../../../src/services/persistBalances';

/** Returns what `write` stores. In Node, AsyncStorage resolves to its `localStorage` version. */
async function captureItems(write) {
  const items = {};
  const setItem = (key, text) => (items[key] = JSON.parse(text));
  Object.assign(globalThis, { window: { localStorage: { setItem } } });
  await write();
  delete globalThis.window;
  return items;
}

function captureMemberItems(member, balances) {
  return captureItems(async () => {
    const session = sessionSchema.parse({ ...member.claims, memberId: member.id });
    await getSessionItem('default').write(session);
    await persistBalances(member.id, balances);
    await themeSettingItem.write('dark');
  });
}

/** Returns the AsyncStorage items of three devices, as the app's own storage code writes them. */
export async function createDeviceItems({ backend, family, owner, ava, ben }, credential) {
  const updatedAt = backend.clock.getCurrentInstant();
  return {
    parentPhone: await captureMemberItems(owner, {
      updatedAt,
      family: await family.getFamilyDocument(),
      parent: await family.getDocument('parents', owner.id),
      kids: await family.listDocuments('kids'),
    }),
    kidPhone: await captureMemberItems(ava, {
      updatedAt,
      family: null,
      parent: null,
      kids: [await family.getDocument('kids', ava.id)],
    }),
    sharedTablet: await captureItems(() =>
      getSharedDeviceItem('default').write({ credential, memberIds: [ava.id, ben.id] }),
    ),
  };
}
