import { deviceState } from '../support/device-state';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };
export const AuthenticationType = { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 };

/** A phone with only a PIN, until a test raises `level`. Adding a finger or face raises `enrolment`. */
export const sensor = deviceState('biometrics', () => ({
  level: SecurityLevel.SECRET,
  types: [AuthenticationType.FINGERPRINT],
  enrolment: 1,
  recognises: async () => true,
  prompts: [],
}));

export const hasStrongBiometrics = () => sensor.level === SecurityLevel.BIOMETRIC_STRONG;

export const getEnrolledLevelAsync = async () => sensor.level;
export const supportedAuthenticationTypesAsync = async () => sensor.types;
