import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generate } from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

/** Generates a self-signed certificate for 127.0.0.1 and writes it and its key to `directory`. */
export async function createCertificate(directory: string, commonName: string) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }],
  });
  const certificatePath = join(directory, `${commonName}.crt`);
  const keyPath = join(directory, `${commonName}.key`);
  await Promise.all([writeFile(certificatePath, cert), writeFile(keyPath, key)]);
  return { cert, key, certificatePath, keyPath };
}

export type Certificate = Awaited<ReturnType<typeof createCertificate>>;
