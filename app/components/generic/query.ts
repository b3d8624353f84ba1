/** What the API layer rejects with. */
export interface Failure {
  code: string;
  message: string;
  issues?: {path: string; message: string}[];
  [detail: string]: unknown;
}

/** The parts of an RTK Query result that pages need. */
export interface Query<Data> {
  data?: Data;
  currentData?: Data;
  isLoading?: boolean;
  isFetching?: boolean;
  error?: unknown;
  refetch: () => unknown;
  fulfilledTimeStamp?: number;
}

const UNREACHABLE = ['NETWORK', 'TIMEOUT', 'UNAVAILABLE'];
const PASSING = [...UNREACHABLE, 'INTERNAL', 'RATE_LIMIT'];

export function isFailure(error: unknown): error is Failure {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    typeof error.code === 'string'
  );
}

export function isUnreachable(error: unknown): boolean {
  return isFailure(error) && UNREACHABLE.includes(error.code);
}

/**
 * Old data outlives a passing fault, but not a refusal such as "not found",
 * and never stands in for a different search that failed.
 */
export function dataToShow<Data>(query: Query<Data>): Data | undefined {
  if (!query.error) {
    return query.data;
  }
  if (!isFailure(query.error) || !PASSING.includes(query.error.code)) {
    return undefined;
  }
  return 'currentData' in query ? query.currentData : query.data;
}
