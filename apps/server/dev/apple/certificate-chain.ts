import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

// Apple's verifier requires these marker extensions on the intermediate and the leaf.
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([0x05, 0x00]);

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

interface Certificate {
  subject: string;
  privateKey: CryptoKey;
  der: Buffer;
}

export interface CertificateChain {
  rootCertificate: Buffer;
  /** Returns a JWS in the App Store's format, with the chain in its `x5c` header. */
  signPayload(payload: object): Promise<string>;
}

/** Generates a throwaway chain with the structure of Apple's. Its keys exist only in memory. */
export async function generateCertificateChain(): Promise<CertificateChain> {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await generateCertificate('CN=Dev Store Root', [authorityExtension]);
  const intermediate = await generateCertificate(
    'CN=Dev Store Intermediate',
    [authorityExtension, new Extension(INTERMEDIATE_MARKER_OID, false, DER_NULL)],
    root,
  );
  const leaf = await generateCertificate(
    'CN=Dev Store Leaf',
    [new Extension(LEAF_MARKER_OID, false, DER_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

/** Without `issuer`, the certificate is self-signed. */
async function generateCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: Certificate,
): Promise<Certificate> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, false, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    // The range covers any date that a test sets its clock to.
    notBefore: new Date('2000-01-01'),
    notAfter: new Date('2100-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}
