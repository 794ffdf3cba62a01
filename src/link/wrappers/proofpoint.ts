import { decodeBase64, escapeHighBytes } from './base64';
import { decodeAsciiEscapes, type RawUrl } from '../rawUrl';
import { getUniqueValue } from './targetReaders';

const V3_PATH_PREFIX = '/v3/__';
const V3_PLACEHOLDER_PATTERN = /\*(?:\*([\w-]))?/g;
const V3_RUN_LENGTH_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const V3_MIN_RUN_LENGTH = 2;

/** Version 2 percent-encodes the target, then writes "%" as "-" and "/" as "_". */
export function readProofpointV2Target(url: RawUrl): string | null {
  const value = getUniqueValue(url, ['u']);
  if (value === null) return null;
  return decodeAsciiEscapes(decodeAsciiEscapes(value).replaceAll('-', '%').replaceAll('_', '/'));
}

/**
 * Version 3 has the form `/v3/__<template>__;<base64 bytes>!!<signature>`. In the template, "*"
 * stands for the next byte, and "**" with a digit for a run of bytes: "**A" is 2, "**B" is 3.
 */
export function readProofpointV3Target(url: RawUrl): string | null {
  const payload = (url.path + url.search).slice(V3_PATH_PREFIX.length);
  const [template, trailer, secondTrailer] = payload.split('__;');
  if (!template || trailer === undefined || secondTrailer !== undefined) return null;

  const bytes = decodeBase64(decodeAsciiEscapes(trailer).split('!')[0] ?? '');
  if (bytes === null) return null;

  let byteIndex = 0;
  const target = template.replace(V3_PLACEHOLDER_PATTERN, (_placeholder, digit?: string) => {
    const startIndex = byteIndex;
    byteIndex += digit ? V3_RUN_LENGTH_DIGITS.indexOf(digit) + V3_MIN_RUN_LENGTH : 1;
    return escapeHighBytes(bytes.slice(startIndex, byteIndex));
  });
  return byteIndex === bytes.length ? target : null;
}
