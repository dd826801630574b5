import type { CollectionQuery } from '../data/query';
import { type Device, devicesCollection } from './device';

/** Needs no limit, because the server caps the devices of each member. */
export const devicesQuery: CollectionQuery<Device> = {
  collection: devicesCollection,
  orderBy: ['createdAt', 'desc'],
};
