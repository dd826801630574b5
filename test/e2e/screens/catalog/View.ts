export type Step =
  | { action: 'press'; role: 'button' | 'radio' | 'switch'; name: string | RegExp }
  | { action: 'fill'; label: string; text: string };

/** One screen, tab or sheet. It does not depend on the views before it. */
export interface View {
  name: string;
  /** A deep-link path. Each `:parameter` is replaced with the scenario's record id. */
  path: string;
  steps: Step[];
}

export function defineView(name: string, path: string, ...steps: Step[]): View {
  return { name, path, steps };
}

/** A string matches the whole accessible name. The first match is pressed. */
export function pressButton(name: string | RegExp): Step {
  return { action: 'press', role: 'button', name };
}

export function pressSwitch(name: string | RegExp): Step {
  return { action: 'press', role: 'switch', name };
}

export function selectOption(name: string | RegExp): Step {
  return { action: 'press', role: 'radio', name };
}

export function fillField(label: string, text: string): Step {
  return { action: 'fill', label, text };
}
