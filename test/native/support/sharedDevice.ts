import { getSharedDeviceItem } from '../../../src/services/deviceStorage';
import { stubCommand } from './firebase/functions';

const CREDENTIAL = { familyId: 'rivera', sharedDeviceId: 'tablet', secret: 'secret' };

export function stubSharedDeviceCommands() {
  stubCommand('shareDevice', () => CREDENTIAL);
  stubCommand('signOut');
  stubCommand('lockSharedDevice', () => ({
    members: [{ id: 'jordan', role: 'parent', firstName: 'Jordan' }],
  }));
}

/** Call before `launchApp`. */
export async function registerSharedDevice() {
  stubSharedDeviceCommands();
  await getSharedDeviceItem('default').write({ credential: CREDENTIAL, memberIds: ['jordan'] });
}
