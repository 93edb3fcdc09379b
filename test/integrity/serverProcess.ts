import {getEmulatorEnvironment} from '../../dev/server/environment';
import type {ApiRequest} from '../../domain/core/protocol';
import type {CompanyContext} from '../../functions/core/context';
import type {Identity, ServerEnvironment} from '../../functions/core/environment';
import {handleRequest} from '../../functions/core/pipeline';

// The entry point of a child process that serves the request pipeline over IPC.

export type Breakpoint = 'beforeCommit' | 'afterCommit';

export interface ServerMessage {
  identity: Identity;
  request: ApiRequest;
  /** The request reports 'suspended' here and never continues, so that the parent can kill the process. */
  breakpoint?: Breakpoint;
}

function suspendRequest(): Promise<never> {
  process.send?.('suspended');
  return new Promise(() => {});
}

function addBreakpoint(environment: ServerEnvironment, breakpoint: Breakpoint): ServerEnvironment {
  const {registry} = environment;
  const reachBreakpoint = (context: CompanyContext) =>
    breakpoint === 'beforeCommit' ? suspendRequest() : context.afterCommit.push(suspendRequest);
  return {
    ...environment,
    registry: {
      ...registry,
      // Every command creates one `requests` record, after its handler has returned.
      getTriggers: collection =>
        collection === 'requests' ? [reachBreakpoint] : registry.getTriggers(collection),
    },
  };
}

process.on('message', async ({identity, request, breakpoint}: ServerMessage) => {
  const environment = getEmulatorEnvironment();
  await handleRequest(
    breakpoint ? addBreakpoint(environment, breakpoint) : environment,
    identity,
    request,
  );
  process.send?.('replied');
});
