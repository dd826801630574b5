const handlersByCommand = new Map<string, jest.Mock>();

/** Answers `command` with the result of `handler`. Returns a mock that records each input. */
export function stubCommand(command, handler = (_input) => ({})) {
  const mockHandler = jest.fn(handler);
  handlersByCommand.set(command, mockHandler);
  return mockHandler;
}

export function clearCommandStubs() {
  handlersByCommand.clear();
}

class FunctionsError extends Error {
  code: string;

  constructor(code, message) {
    super(message);
    this.code = `functions/${code}`;
  }
}

async function callFunction({ command, refId: _refId, ...input }) {
  const handler = handlersByCommand.get(command);
  if (!handler) throw new FunctionsError('unimplemented', `Command ${command} has no stub.`);
  return { data: (await handler(input)) ?? {} };
}

export const functionsModule = {
  FunctionsError,
  getFunctions: () => ({}),
  httpsCallable: () => callFunction,
};
