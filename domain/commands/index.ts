import type { z } from 'zod';
import { alertCommands } from '../alerts/commands';
import { allowanceCommands } from '../allowance/commands';
import { authCommands, signInCommands } from '../auth/commands';
import { bankCommands } from '../bank/commands';
import { cardCommands } from '../cards/commands';
import { choreCommands } from '../chores/commands';
import { familyCommands } from '../family/commands';
import { householdCommands } from '../household/commands';
import { lessonCommands } from '../lessons/commands';
import { milestoneCommands } from '../milestones/commands';
import { recapCommands } from '../recap/commands';
import { requestCommands } from '../requests/commands';
import { savingsCommands } from '../savings/commands';
import { reportCommands } from '../statements/commands';
import { vaultCommands } from '../vault/commands';

/** Every command. The `signIn` callable carries `signInCommands`; `family` carries the rest. */
export const commandContracts = {
  ...signInCommands,
  ...alertCommands,
  ...allowanceCommands,
  ...authCommands,
  ...bankCommands,
  ...cardCommands,
  ...choreCommands,
  ...familyCommands,
  ...householdCommands,
  ...lessonCommands,
  ...milestoneCommands,
  ...recapCommands,
  ...reportCommands,
  ...requestCommands,
  ...savingsCommands,
  ...vaultCommands,
};

type Contracts = typeof commandContracts;

export type CommandName = keyof Contracts;
export type SignInCommandName = keyof typeof signInCommands;
export type FamilyCommandName = Exclude<CommandName, SignInCommandName>;

/** What a client sends. */
export type CommandInput<Name extends CommandName> = z.input<Contracts[Name]['input']>;

/** What a handler receives, after validation and normalization. */
export type ParsedCommandInput<Name extends CommandName> = z.output<Contracts[Name]['input']>;

export type CommandResult<Name extends CommandName> = Contracts[Name] extends {
  result: infer ResultSchema;
}
  ? z.output<ResultSchema>
  : void;

export function getCallableName(command: CommandName): 'signIn' | 'family' {
  return command in signInCommands ? 'signIn' : 'family';
}
