const REFUSALS = {
  'bad-request': [400, 'The request is not valid.'],
  'origin-not-allowed': [403, 'This origin is not in RELAY_ALLOWED_ORIGINS.'],
  'not-found': [404, 'There is no such route.'],
  'wrong-method': [405, 'Use POST.'],
  'slow-upload': [408, 'The request took too long to arrive.'],
  'too-large': [413, 'The body is larger than 256 KiB.'],
  'not-json': [415, 'The Content-Type must be application/json.'],
  'hourly-limit': [429, 'Too many requests from this address this hour.'],
  'daily-limit': [429, 'The relay has reached its daily limit.'],
  'internal-error': [500, 'The relay failed.'],
  'provider-failed': [502, 'The model could not answer.'],
  busy: [503, 'The relay is busy.'],
  'limits-unavailable': [503, 'The relay cannot check its limits.'],
  'provider-timeout': [504, 'The model took too long to answer.'],
} as const;

export type Reason = keyof typeof REFUSALS;

interface Particulars {
  /** For the client, in place of the reason's fixed text. Never logged. */
  message?: string;
  /** For the log. Never sent. */
  detail?: string;
  headers?: Record<string, string>;
  /** The call never reached the provider, or was turned away there. */
  unbilled?: boolean;
}

/** Every answer other than a reply is one of these, thrown. */
export class Refused extends Error {
  readonly status: (typeof REFUSALS)[Reason][0];

  constructor(
    readonly reason: Reason,
    readonly particulars: Particulars = {},
  ) {
    const [status, message] = REFUSALS[reason];
    super(particulars.message ?? message);
    this.status = status;
  }
}

export const providerFault = (detail: string, unbilled = false) =>
  new Refused('provider-failed', { detail, unbilled });
