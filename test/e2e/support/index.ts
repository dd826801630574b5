export { expect } from '@playwright/test';
export * from './chores';
export * from './families';
export { test } from './fixtures';
export * from './pageChecks';
export * from './purchases';
export { sandbox, urls } from './testStack';
export * from './wireClient';
