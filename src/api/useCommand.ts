import {NavigationRouteContext} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useContext, useRef, useState} from 'react';
import {createId} from '../../domain/core/ids';
import {
  getOperationDefinition,
  type CommandName,
  type InputOf,
} from '../../domain/registry/operations';
import type {QueueableInput} from '../cache/outboxEntries';
import {showError} from '../components/overlays/dialogs';
import {useOfflineReason} from '../store/connectivity';
import {LocalDataContext} from '../store/MemberContext';
import {useApi} from './ApiClient';
import {isTransientError, type Reply} from './callOperation';

export type CommandOutcome<Name extends CommandName> =
  | {status: 'done'; result: Reply<Name>}
  | {status: 'queued'}
  | {status: 'failed'; error: unknown}
  /** A second tap while the first was running. */
  | {status: 'ignored'};

export interface CommandOptions<Name extends CommandName> {
  /** 'inline' leaves it to the caller to show `error`. */
  errorDisplay?: 'dialog' | 'inline';
  /** Names a queueable command on the Unsent work screen. */
  getQueueLabel?: (input: InputOf<Name>) => string;
}

export interface Command<Name extends CommandName> {
  /** Never rejects. Resolves once the visible queries have refreshed. */
  run: (input: InputOf<Name>) => Promise<CommandOutcome<Name>>;
  error: unknown;
  /** Spread onto the Button that runs the command. */
  buttonProps: {isLoading: boolean; disabledReason: string | undefined};
}

export function useCommand<Name extends CommandName>(
  name: Name,
  {errorDisplay = 'dialog', getQueueLabel}: CommandOptions<Name> = {},
): Command<Name> {
  const api = useApi();
  const queryClient = useQueryClient();
  const route = useContext(NavigationRouteContext);
  const localData = useContext(LocalDataContext);
  const offlineReason = useOfflineReason();
  const [state, setState] = useState<{isLoading: boolean; error?: unknown}>({isLoading: false});
  const isRunning = useRef(false);
  const undecidedRequest = useRef<{inputJson: string; requestId: string} | null>(null);
  const outbox = getOperationDefinition(name).isQueueable ? localData?.outbox : undefined;

  async function send(input: InputOf<Name>): Promise<CommandOutcome<Name>> {
    if (outbox) {
      const label = getQueueLabel?.(input) ?? '';
      const editorScreen = route?.name ?? null;
      return (await outbox.submitCommand({
        name,
        input: input as QueueableInput,
        label,
        editorScreen,
      })) as CommandOutcome<Name>;
    }
    // Retrying the same input after a lost reply reuses the request id, so it takes effect once.
    const inputJson = JSON.stringify(input);
    if (undecidedRequest.current?.inputJson !== inputJson) {
      undecidedRequest.current = {inputJson, requestId: createId()};
    }
    return {
      status: 'done',
      result: await api.call(name, input, undecidedRequest.current.requestId),
    };
  }

  async function run(input: InputOf<Name>): Promise<CommandOutcome<Name>> {
    if (isRunning.current) {
      return {status: 'ignored'};
    }
    isRunning.current = true;
    setState({isLoading: true});
    const outcome = await send(input).catch((error: unknown) => ({
      status: 'failed' as const,
      error,
    }));
    const error = outcome.status === 'failed' ? outcome.error : undefined;
    if (!error || !isTransientError(error)) {
      undecidedRequest.current = null;
      await queryClient.invalidateQueries();
    }
    isRunning.current = false;
    setState({isLoading: false, error});
    if (error && errorDisplay === 'dialog') {
      showError(error);
    }
    return outcome;
  }

  const disabledReason = outbox ? undefined : offlineReason;
  return {run, error: state.error, buttonProps: {isLoading: state.isLoading, disabledReason}};
}
