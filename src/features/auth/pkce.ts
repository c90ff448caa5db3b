import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';

const SECRET_LENGTH_BYTES = 32;

/** Returns 64 hexadecimal digits, which is a valid RFC 7636 code verifier. */
export function generateSecret(): string {
  const bytes = getRandomValues(new Uint8Array(SECRET_LENGTH_BYTES));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

/** The S256 challenge of RFC 7636: the verifier's SHA-256 in unpadded base64url. */
export async function deriveCodeChallenge(
  codeVerifier: string,
): Promise<string> {
  const digest = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    codeVerifier,
    {encoding: CryptoEncoding.BASE64},
  );
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}
