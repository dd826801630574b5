import { useEffect, useEffectEvent, useState } from 'react';
import type { CommandInput, CommandName, CommandResult } from '../../domain/commands';
import type { QueryResult } from './queryResult';
import { useCommand } from './useCommand';
import { useIsOffline } from './useIsOffline';

/** Sends `commandName` once, as soon as the device is online. `retry` sends it again. */
export function useCommandQuery<Name extends CommandName>(
  commandName: Name,
  input: CommandInput<Name>,
): QueryResult<CommandResult<Name>> {
  const { run, error } = useCommand(commandName);
  const isOffline = useIsOffline();
  const [data, setData] = useState<CommandResult<Name>>();
  const hasData = data !== undefined;

  function fetchData(): void {
    void run(input).then((outcome) => {
      if (outcome.ok) setData(outcome.result);
    });
  }

  const fetchInitialData = useEffectEvent(fetchData);
  useEffect(() => {
    if (!hasData && !isOffline) fetchInitialData();
  }, [hasData, isOffline]);

  return { data, isLoading: !hasData && !error, error: error?.message ?? null, retry: fetchData };
}
