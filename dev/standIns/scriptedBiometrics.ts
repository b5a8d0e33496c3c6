import type {
  BiometricAnswer,
  Biometrics,
} from '../../mobile/src/services/biometrics';

interface ScriptedBiometrics extends Biometrics {
  /** How every prompt ends. */
  answer: BiometricAnswer;
}

export function createScriptedBiometrics(): ScriptedBiometrics {
  const biometrics: ScriptedBiometrics = {
    answer: 'accepted',
    kind: async () => (biometrics.answer === 'unavailable' ? null : 'faceId'),
    enrol: async () => biometrics.answer,
    prompt: async () => biometrics.answer,
    forget: () => Promise.resolve(),
  };
  return biometrics;
}
