import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomBytesAsync } from 'expo-crypto';
import {
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import { i18n } from '../../../core/i18n/i18n';
import { keystore } from '../../../core/storage/keystore';
import { readSecret, removeSecret, writeSecret } from '../../../core/storage/secrets';
import type { LockPorts } from '../domain/lock';

const proofOf = (secret: string) => bytesToHex(sha256(utf8ToBytes(secret)));

/**
 * The prompt is the keystore's own, for an item that it binds to the enrolled fingers or face. A plain
 * `authenticateAsync` would also pass a finger that was added later by someone who knows the phone's PIN.
 */
export const biometrics: LockPorts['biometrics'] = {
  async kind() {
    const [level, types] = await Promise.all([getEnrolledLevelAsync(), supportedAuthenticationTypesAsync()]);
    if (level !== SecurityLevel.BIOMETRIC_STRONG || !keystore.canBindToBiometrics()) return undefined;
    // Android lists its sensors without saying which of them are strong.
    const only = types.length === 1 ? types[0] : undefined;
    const apple = Platform.OS === 'ios';
    if (only === AuthenticationType.FACIAL_RECOGNITION) return apple ? 'faceId' : 'face';
    if (only === AuthenticationType.FINGERPRINT) return apple ? 'touchId' : 'fingerprint';
    return 'other';
  },

  async enrol() {
    const secret = bytesToHex(await getRandomBytesAsync(32));
    const prompt = i18n.t('lock.biometrics.confirmPrompt');
    // Overwriting would keep the item's old binding.
    await removeSecret('biometricSecret');
    await writeSecret('biometricSecret', secret, prompt);
    // Android has just prompted. iOS does not on a first write, so reading it back is the confirmation.
    if (Platform.OS === 'ios' && (await readSecret('biometricSecret', prompt)) !== secret)
      throw new Error('The keychain did not keep the biometric secret');
    return proofOf(secret);
  },

  async release(prompt = i18n.t('lock.biometrics.unlockPrompt')) {
    const secret = await readSecret('biometricSecret', prompt);
    return secret === null ? null : proofOf(secret);
  },

  forget: () => removeSecret('biometricSecret'),
};
