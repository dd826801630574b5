import type { Session } from '../../../domain/auth/session';
import type {
  CommandResult,
  FamilyCommandName,
  ParsedCommandInput,
} from '../../../domain/commands';
import type { ProviderName } from '../providers/Providers';
import type { FamilyReader } from './commit';
import type { FamilyTransaction } from './FamilyTransaction';
import type { PrefetchTarget } from './prefetch';
import type { RateLimit } from './rateLimit';
import type { Runtime } from './runtime';

/** `parent` admits every parent, `owner` only the one who owns the account, `coParent` only the other. */
export type CommandRole = 'owner' | 'coParent' | 'parent' | 'kid';

/** What the phases outside the commit receive. */
export interface CommandContext {
  runtime: Runtime;
  session: Session;
  refId: string;
  /** In `respond`, the family as the commit left it, before any inline task. */
  reader: FamilyReader;
}

interface CommandHandler<Input, Prepared, Committed> {
  roles: readonly CommandRole[];
  /** Admits a parent whose identity is not verified. */
  allowsUnverified?: boolean;
  /** The command is rejected, before any write, when one of these is not configured. */
  providers?: readonly ProviderName[];
  /** Limits each member's calls, for a command that is costly to us or to a provider. */
  rateLimit?: Omit<RateLimit, 'name'>;
  /** Runs only `respond`, with no commit and no refId record, so a repeated call runs again. */
  isReadOnly?: boolean;
  /** Documents and queries to read with the family. The kid `input.kidId` is always included. */
  prefetch?(input: Input, session: Session): PrefetchTarget[];
  /** Runs once before the commit, and not on a replay: PIN checks, hashing and provider calls. */
  prepare?(context: CommandContext, input: Input): Promise<Prepared>;
  /** Runs inside the commit, possibly several times. Its result is stored under the refId. */
  execute?(
    transaction: FamilyTransaction,
    input: Input,
    context: { session: Session; prepared: Prepared },
  ): Promise<Committed>;
}

interface Responder<Input, Committed, Result> {
  /** Runs after the commit, and again on each replay. What it adds to the result is never stored. */
  respond(context: CommandContext, input: Input, committed: Committed): Promise<Result>;
}

export type FamilyCommand = { name: FamilyCommandName } & CommandHandler<
  unknown,
  unknown,
  unknown
> &
  Partial<Responder<unknown, unknown, unknown>>;

/** Binds a handler to the contract called `name`, which types its input and result. */
export function defineCommand<Name extends FamilyCommandName, Prepared = undefined>(
  name: Name,
  handler: CommandHandler<ParsedCommandInput<Name>, Prepared, CommandResult<Name>>,
): FamilyCommand {
  return { name, ...handler };
}

/** Like `defineCommand`, for a handler whose result comes from `respond`. */
export function defineCommandWithResponder<
  Name extends FamilyCommandName,
  Committed,
  Prepared = undefined,
>(
  name: Name,
  handler: CommandHandler<ParsedCommandInput<Name>, Prepared, Committed> &
    Responder<ParsedCommandInput<Name>, Committed, CommandResult<Name>>,
): FamilyCommand {
  return { name, ...handler };
}
