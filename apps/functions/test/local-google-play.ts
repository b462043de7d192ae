import { auth } from '@googleapis/androidpublisher';
import { createGooglePlayVerifier } from '../src/entitlement/google-play.client';
import { startJsonServer, type JsonResponse } from './json-server';

const PACKAGE_NAME = 'com.example.tabimikan';
const ACCESS_TOKEN = 'test-access-token';

export interface GoogleSubscription {
  token?: string;
  packageName?: string;
  productId?: string;
  /** Without the `SUBSCRIPTION_STATE_` prefix. */
  state?: string;
  expiresAt?: Date;
  linkedPurchaseToken?: string;
  isAcknowledged?: boolean;
}

/** Serves the Google Play Developer API's subscription purchases to the production verifier. */
export async function startLocalGooglePlay() {
  const responses = new Map<string, JsonResponse>();
  const invalidToken = { status: 400, body: { error: { code: 400, message: 'Invalid Value' } } };
  const state = {
    failureStatus: null as number | null,
    acknowledgementStatus: 200,
    requestCount: 0,
    acknowledgementPaths: [] as string[],
  };

  const rootUrl = await startJsonServer(({ method, url = '', headers }) => {
    state.requestCount += 1;
    if (state.failureStatus !== null) return { status: state.failureStatus, body: {} };
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return { status: 401, body: {} };
    if (method === 'GET') return responses.get(url) ?? invalidToken;
    state.acknowledgementPaths.push(url);
    return { status: state.acknowledgementStatus, body: {} };
  });

  /** Sets what the API reports for the subscription, and returns its receipt. */
  function setSubscription({
    token = 'play-token',
    packageName = PACKAGE_NAME,
    productId = 'unlimited.monthly',
    state: subscriptionState = 'ACTIVE',
    expiresAt = new Date(Date.UTC(2090, 0)),
    linkedPurchaseToken,
    isAcknowledged = true,
  }: GoogleSubscription = {}) {
    const path = `/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens`;
    responses.set(`${path}/${token}`, {
      status: 200,
      body: {
        subscriptionState: `SUBSCRIPTION_STATE_${subscriptionState}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        lineItems: [{ productId, expiryTime: expiresAt.toISOString() }],
        linkedPurchaseToken,
      },
    });
    return { store: 'google', token } as const;
  }

  const client = new auth.OAuth2();
  client.setCredentials({ access_token: ACCESS_TOKEN });
  const verifier = createGooglePlayVerifier({
    packageName: PACKAGE_NAME,
    clientOptions: { auth: client, rootUrl },
  });

  return { verifier, state, setSubscription };
}
