import { generateKeyPairSync, X509Certificate, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

/** Extensions by which Apple's library recognises the intermediate and the signing certificate. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

interface Identity {
  name: string;
  privateKey: KeyObject;
  certificate: Buffer;
}

export interface CertificateChain {
  /** DER, as Apple publishes its root. */
  rootCertificate: Buffer;
  signPayload(payload: object): Promise<string>;
}

function createIdentity(name: string, extensions: { extname: string }[], issuer?: Identity): Identity {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '20990101000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }),
  });
  return { name, privateKey, certificate: new X509Certificate(certificate.getPEM()).raw };
}

export function createCertificateChain(): CertificateChain {
  const createMarker = (extname: string) => ({ extname, extn: { null: '' } });
  const root = createIdentity('Test root', [AUTHORITY_EXTENSION]);
  const intermediate = createIdentity(
    'Test intermediate',
    [AUTHORITY_EXTENSION, createMarker(INTERMEDIATE_OID)],
    root,
  );
  const leaf = createIdentity('Test leaf', [createMarker(LEAF_OID)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
