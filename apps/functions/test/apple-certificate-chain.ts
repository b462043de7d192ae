import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const CA_EXTENSION = { extname: 'basicConstraints', critical: true, cA: true };

export interface CertificateChain {
  /** DER. */
  rootCertificate: Buffer;
  /** Signs `payload` as the App Store does: an ES256 JWS with the chain in `x5c`. */
  signPayload(payload: object): string;
}

interface KeyPair {
  publicKey: string;
  privateKey: string;
}

export function generateKeyPair(): KeyPair {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(
  subject: KeyPair & { name: string },
  issuer: KeyPair & { name: string },
  extensions: { extname: string }[],
): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: '20200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

export function encodeJwsSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** A new chain with the extensions that Apple's library requires. */
export function generateCertificateChain(): CertificateChain {
  const root = { name: 'Test Root', ...generateKeyPair() };
  const intermediate = { name: 'Test Intermediate', ...generateKeyPair() };
  const leaf = { name: 'Test Leaf', ...generateKeyPair() };
  const rootCertificate = issueCertificate(root, root, [CA_EXTENSION]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_EXTENSION]),
    issueCertificate(intermediate, root, [CA_EXTENSION, INTERMEDIATE_EXTENSION]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signPayload(payload) {
      const content = `${encodeJwsSegment({ alg: 'ES256', x5c })}.${encodeJwsSegment(payload)}`;
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
      return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
    },
  };
}
