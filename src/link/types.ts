export type Severity = 'caution' | 'danger';

export type SafetyLevel = 'ok' | Severity;

/** Codes of the rules that prevent a request to a URL. */
export type BlockingWarningCode = AllowableWarningCode | 'APP_SCHEME' | 'UNSAFE_SCHEME';

/** Blocking codes that the user can override with "Check anyway". */
export type AllowableWarningCode = 'SINGLE_USE_LINK' | 'PRIVATE_ADDRESS';

export type WarningCode =
  | BlockingWarningCode
  | 'BAD_CERT'
  | 'BRAND_IN_HOST'
  | 'DOMAIN_CHANGE'
  | 'DOWNGRADE'
  | 'ERROR_STATUS'
  | 'EXECUTABLE_DOWNLOAD'
  | 'HTTP_ONLY'
  | 'IP_HOST'
  | 'LONG_URL'
  | 'LOOKALIKE_HOST'
  | 'LOOP'
  | 'MANY_REDIRECTS'
  | 'PUNYCODE'
  | 'SHORTENER_WARNING'
  | 'SUSPICIOUS_TLD'
  | 'UNCONFIRMED_DESTINATION'
  | 'USERINFO';

export type Warning = {
  code: WarningCode;
  severity: Severity;
  /** Text for the user: what was seen and why it matters. */
  message: string;
  /** The substring of `message` to show in bold, usually a host. */
  highlight?: string;
};

export type ErrorCode =
  'OFFLINE' | 'TIMEOUT' | 'DNS_FAIL' | 'TLS_ERROR' | 'HTTP_ERROR' | 'CANCELLED';

export type RedirectType = 'http' | 'refresh' | 'script' | 'wrapper';

export type Hop = {
  index: number;
  url: string;
  /** Null when no response arrived or no request was made. */
  statusCode: number | null;
  /** The absolute URL that this hop redirects to, or null if it does not redirect. */
  location: string | null;
  /** How this hop redirects to `location`, or null if it does not redirect. */
  redirectType: RedirectType | null;
};

export type LinkCheck = {
  id: string;
  inputUrl: string;
  /** Null unless `status` is `done`. */
  finalUrl: string | null;
  hops: Hop[];
  redirectCount: number;
  isSecure: boolean;
  pageTitle: string | null;
  /** Sorted with the danger warnings first. Each code appears at most once. */
  warnings: Warning[];
  safetyLevel: SafetyLevel;
  cleanedUrl: string;
  removedParams: string[];
  /** True if `cleanedUrl` has a signature, which removing a parameter would invalidate. */
  isSignedUrl: boolean;
  /** True if the chain ends on a sign-in or consent page; `cleanedUrl` is then the earlier hop. */
  isSignInRequired: boolean;
  /** The rule that prevented the request to `finalUrl`, or null if it was requested. */
  blockingWarningCode: BlockingWarningCode | null;
  /** The blocking rules that the user overrode for this check. */
  allowedWarningCodes: AllowableWarningCode[];
  status: 'done' | 'failed' | 'cancelled';
  errorCode: ErrorCode | null;
  durationMs: number;
  /** ISO 8601 date and time. */
  createdAt: string;
};
