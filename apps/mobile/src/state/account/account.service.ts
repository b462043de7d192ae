import type { Services } from '../../platform/services';
import type { Runtime } from '../runtime';

/** `not-sent`: nothing was deleted. `unconfirmed`: the server may have deleted; a retry is safe. */
export type DeletionOutcome = 'deleted' | 'not-sent' | 'unconfirmed';

/** Also scores the active session, whose next turn would otherwise reach the AI provider. */
export async function withdrawConsent({ conversation, settings }: Runtime): Promise<void> {
  settings.changeSettings({ consentedProviderName: null });
  await conversation.endPractice();
}

/** Deletes the uid and its server data. Progress, history and allowance stay on the device. */
export async function deleteAccount(
  { backend, identity }: Services,
  runtime: Runtime,
): Promise<DeletionOutcome> {
  const response = await backend.call('deleteUserData', {});
  if (response.kind === 'failure') {
    // The uid is kept, because only its owner can repeat the request.
    const isUnsent = response.reason === 'offline' || response.reason === 'sign-in-failed';
    return isUnsent ? 'not-sent' : 'unconfirmed';
  }
  await withdrawConsent(runtime);
  await identity.signOut();
  // Links a subscriber's purchase to the new uid.
  void runtime.refreshEntitlement();
  return 'deleted';
}
