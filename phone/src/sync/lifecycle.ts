import type { ActivationForm, ActivationResponse } from '@glazeday/domain/api/device';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { BackendError, RefusalError } from '../backend/backend';
import { createDeviceStorage, type Activation } from '../storage/device-storage';
import { runWithDeadline } from './deadline';
import type { ResolvedDependencies } from './dependencies';
import type { ActivationOutcome, SessionPhase } from './engine-types';
import { createSession, type Session } from './session';
import { createInactiveState } from './state-publisher';

/** Moves the engine between its phases, one transition at a time. */
export function createLifecycle(dependencies: ResolvedDependencies) {
  const { backend, clock, timeouts, reportError } = dependencies;
  const state = createStore(() => createInactiveState('starting', clock, 0));
  const storage = createDeviceStorage(dependencies);
  const runExclusively = pLimit(1);
  let session: Session | null = null;
  let isForeground = true;

  function setInactivePhase(phase: Exclude<SessionPhase, 'active'>): void {
    state.setState(({ dataVersion }) => createInactiveState(phase, clock, dataVersion + 1));
  }

  function openSession(activation: Activation, customToken: string | null): void {
    const openedSession: Session = createSession(dependencies, {
      activation,
      customToken,
      state,
      onLocked: () => runExclusively(lockDevice, openedSession),
    });
    session = openedSession;
    session.setForeground(isForeground);
    void session.syncNow();
    state.setState(({ dataVersion }) => ({ phase: 'active', dataVersion: dataVersion + 1 }));
  }

  async function closeSession(): Promise<void> {
    const closingSession = session;
    session = null;
    await closingSession?.close().catch(reportError);
  }

  async function lockDevice(lockedSession: Session): Promise<void> {
    if (lockedSession !== session) return;
    await storage.storeLockMarker().catch(reportError);
    await closeSession();
    await storage.wipeLockedDevice().catch(reportError);
    setInactivePhase('locked');
  }

  async function start(): Promise<void> {
    const { phase } = state.getState();
    if (phase !== 'starting' && phase !== 'unavailable') return;
    try {
      const result = await storage.restoreActivation();
      if (typeof result === 'string') setInactivePhase(result);
      else openSession(result, null);
    } catch (error) {
      reportError(error);
      setInactivePhase('unavailable');
    }
  }

  async function stop(): Promise<void> {
    await closeSession();
    setInactivePhase('starting');
  }

  async function requestActivation(
    form: ActivationForm,
  ): Promise<ActivationResponse | Exclude<ActivationOutcome, 'activated'>> {
    const request = { ...form, activationSecret: await storage.getActivationSecret() };
    try {
      return await runWithDeadline(() => backend.activateDevice(request), timeouts.requestMs);
    } catch (error) {
      if (error instanceof RefusalError) {
        return error.reason === 'rate_limited' ? 'rate_limited' : 'code_refused';
      }
      if (error instanceof BackendError) return 'unreachable';
      throw error;
    }
  }

  async function activate(form: ActivationForm): Promise<ActivationOutcome> {
    const { phase } = state.getState();
    // In any other phase the store may hold unsent items, which an activation would wipe.
    if (phase !== 'not_activated' && phase !== 'locked') {
      throw new Error(`Cannot activate in phase "${phase}"`);
    }
    const response = await requestActivation(form);
    if (typeof response === 'string') return response;

    const { customToken, profile, ...credentials } = response;
    openSession(await storage.createActivation(credentials, profile), customToken);
    return 'activated';
  }

  function setForeground(isInForeground: boolean): void {
    isForeground = isInForeground;
    session?.setForeground(isForeground);
    if (!isForeground) return;
    void session?.syncNow();
    // The keystore is unreadable between a reboot and the first unlock.
    if (state.getState().phase === 'unavailable') void runExclusively(start);
  }

  return {
    state,
    getSession: () => session,
    start: () => runExclusively(start),
    stop: () => runExclusively(stop),
    activate: (form: ActivationForm) => runExclusively(activate, form),
    setForeground,
  };
}
