import type { Backend } from './backend/backend.client';
import type { Billing } from './billing/billing';
import type { Clock } from './clock';
import type { Identity } from './identity/identity';
import type { Network } from './network';
import type { Recognizer } from './speech/recognizer';
import type { Synthesizer } from './speech/synthesizer';
import type { KeyValueStorage } from './storage/key-value-storage';

/** Who runs the service, as the consent sheet and the legal pages name them. */
export interface Operator {
  name: string;
  supportEmail: string;
  aiProviderName: string;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  backend: Backend;
  billing: Billing;
  clock: Clock;
  createUuid: () => string;
  identity: Identity;
  network: Network;
  operator: Operator;
  recognizer: Recognizer;
  storage: KeyValueStorage;
  synthesizer: Synthesizer;
}
