import { useRef, useState } from 'react';
import { getErrorMessage, OFFLINE_MESSAGE } from '../errorMessages';
import { useRuntime } from '../providers/contexts';
import { useIsMounted } from './useIsMounted';
import { useToast } from './useToast';

export interface RequestRunner {
  /** Resolves to whether `request` succeeded. Ignores a call while another is running. */
  runRequest(request: () => Promise<unknown>): Promise<boolean>;
  isRunning: boolean;
}

interface RequestOptions {
  /** Without it, or after the user has left, the failure is shown in a toast. */
  onError?(message: string): void;
  worksOffline?: boolean;
}

/** Runs what a tap asks of the server: blocked offline, once at a time, with failures shown. */
export function useRequest({ onError, worksOffline = false }: RequestOptions = {}): RequestRunner {
  const { connection } = useRuntime();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before `isRunning` has rendered.
  const isLocked = useRef(false);
  const isMounted = useIsMounted();

  function reportError(message: string): void {
    if (onError && isMounted()) {
      onError(message);
    } else {
      showToast(message, 'error');
    }
  }

  async function runRequest(request: () => Promise<unknown>): Promise<boolean> {
    if (isLocked.current) {
      return false;
    }
    if (!worksOffline && connection.getState().isOffline) {
      reportError(OFFLINE_MESSAGE);
      return false;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await request();
      return true;
    } catch (error) {
      reportError(getErrorMessage(error));
      return false;
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runRequest, isRunning };
}

/** Saves a change that Firestore displays at once, such as a switch. Changes may overlap. */
export function useSaveSetting(): (write: () => Promise<void>) => void {
  const { connection } = useRuntime();
  const showToast = useToast();
  return write => {
    if (connection.getState().isOffline) {
      showToast(OFFLINE_MESSAGE, 'error');
    } else {
      write().catch(error => showToast(getErrorMessage(error), 'error'));
    }
  };
}
