import type { ErrorCode } from './types';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  OFFLINE: 'No internet connection.',
  TIMEOUT: 'The site took too long to answer.',
  DNS_FAIL: 'This address doesn’t exist.',
  TLS_ERROR: 'The site’s secure connection couldn’t be trusted.',
  HTTP_ERROR: 'The site didn’t give a usable answer.',
  CANCELLED: 'The check was cancelled.',
};
