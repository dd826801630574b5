import { launchApp, openTab, pressButton } from './app';
import { PARENT_SESSION } from './family';

/** Opens the sheet for a new chore, whose due date defaults to today, January 11, 2027. */
export async function openChoreForm() {
  await launchApp(PARENT_SESSION);
  await openTab('Chores');
  await pressButton('New chore');
}
