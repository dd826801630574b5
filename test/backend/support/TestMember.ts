import { randomUUID } from 'node:crypto';
import { runFamilyCommand } from '../../../functions/src/core/commandRunner';

/** A signed-in parent or kid, with the claims of the custom token that sign-in returned. */
export class TestMember {
  constructor(runtime, customToken) {
    const { uid, claims } = JSON.parse(
      Buffer.from(customToken.split('.')[1], 'base64url').toString(),
    );
    this.runtime = runtime;
    this.id = uid;
    this.claims = claims;
  }

  /** Uses a new refId unless `input` has one. */
  run(command, input = {}) {
    return runFamilyCommand(this.runtime, {
      auth: { uid: this.id, token: this.claims },
      data: { command, refId: randomUUID(), ...input },
    });
  }
}
