import {TimeoutError, withTimeout} from 'es-toolkit';
import {AppError, hasErrorCode} from '../../domain/core/errors';
import type {InputOf, OperationName} from '../../domain/registry/operations';
import {createRequiredContext} from '../hooks/createRequiredContext';
import type {AppServices} from '../services/types';
import {useConnectivityStore} from '../store/connectivity';
import {callOperation, type Reply} from './callOperation';

/** A call slower than this starts a ping, which tells a slow operation from a hanging connection. */
const SLOW_CALL_MS = 3000;
const PING_TIMEOUT_MS = 6000;
const OFFLINE_PING_INTERVAL_MS = 3000;

/** Calls operations and derives connectivity from their outcomes. */
export class ApiClient {
  private connectionCheck: Promise<boolean> | null = null;
  private replyCount = 0;
  private pingTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: Pick<AppServices, 'firebase' | 'crashReporter'>) {}

  async call<Name extends OperationName>(
    name: Name,
    input: InputOf<Name>,
    requestId?: string,
  ): Promise<Reply<Name>> {
    if (!useConnectivityStore.getState().isOnline) {
      throw new AppError('core.offline');
    }
    let watchdog: ReturnType<typeof setInterval> | undefined;
    const connectionLoss = new Promise<never>((_resolve, reject) => {
      watchdog = setInterval(() => {
        void this.checkConnection().then(
          isOnline => isOnline || reject(new AppError('core.offline')),
        );
      }, SLOW_CALL_MS);
    });
    try {
      const reply = await Promise.race([
        callOperation(this.services.firebase.functions, name, input, {requestId}),
        connectionLoss,
      ]);
      this.replyCount += 1;
      return reply;
    } catch (error) {
      if (hasErrorCode(error, 'core.offline')) {
        this.setOnline(false);
      } else if (error instanceof AppError) {
        this.services.crashReporter.reportFailedCall(name, error.code);
      }
      throw error;
    } finally {
      clearInterval(watchdog);
    }
  }

  /** Pings the server, updates the connectivity store and resolves to the new state. */
  checkConnection(): Promise<boolean> {
    this.connectionCheck ??= this.sendPing().then(isOnline => {
      this.connectionCheck = null;
      this.setOnline(isOnline);
      return isOnline;
    });
    return this.connectionCheck;
  }

  stopPinging(): void {
    clearTimeout(this.pingTimer);
  }

  private async sendPing(): Promise<boolean> {
    const earlierReplyCount = this.replyCount;
    try {
      // The SDK's own timeout starts only after a token refresh, which can hang too.
      await withTimeout(
        () => callOperation(this.services.firebase.functions, 'account.ping', {}),
        PING_TIMEOUT_MS,
      );
      return true;
    } catch (error) {
      const wasAnswered = error instanceof AppError && error.code !== 'core.offline';
      // A ping can wait for a cold server instance while a warm one answers other calls.
      return wasAnswered || (error instanceof TimeoutError && this.replyCount > earlierReplyCount);
    }
  }

  private setOnline(isOnline: boolean): void {
    useConnectivityStore.setState({isOnline});
    this.stopPinging();
    if (!isOnline) {
      this.pingTimer = setTimeout(() => void this.checkConnection(), OFFLINE_PING_INTERVAL_MS);
    }
  }
}

export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
