import { isIP } from 'node:net';

import { generate } from 'selfsigned';

// GeneralName tags, RFC 5280 section 4.2.1.6.
const DNS_NAME_TAG = 2;
const IP_ADDRESS_TAG = 7;

/** Creates a self-signed PEM certificate for `hostnames`, which may include IP addresses. */
export async function createCertificate(
  hostnames: string[],
): Promise<{ key: string; cert: string }> {
  const altNames = hostnames.map((hostname) =>
    isIP(hostname)
      ? ({ type: IP_ADDRESS_TAG, ip: hostname } as const)
      : ({ type: DNS_NAME_TAG, value: hostname } as const),
  );
  const certificate = await generate([{ name: 'commonName', value: 'Development certificate' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'basicConstraints', cA: true },
      { name: 'subjectAltName', altNames },
    ],
  });
  return { key: certificate.private, cert: certificate.cert };
}
