import type {ApiRequest} from '../services/apiClient';
import {randomId} from '../services/randomId';

/** The latest submission to each address that has not yet succeeded. */
const unsettled = new Map<string, {body: string; key: string}>();

/** The same key for a repeat of the same submission, so it acts only once. */
export function idempotencyKeyFor(call: ApiRequest): string {
  const body = JSON.stringify(call.body ?? null);
  const earlier = unsettled.get(call.url);
  const key = earlier?.body === body ? earlier.key : randomId();
  unsettled.set(call.url, {body, key});
  return key;
}

export function settleSubmission(call: ApiRequest, key: string): void {
  if (unsettled.get(call.url)?.key === key) {
    unsettled.delete(call.url);
  }
}

export function forgetSubmissions(): void {
  unsettled.clear();
}
