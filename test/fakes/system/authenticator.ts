import type {
  AuthenticationRequest,
  AuthenticationResult,
  Authenticator,
  SecurityLevel,
} from '@/core/ports/system';

export interface FakeAuthenticator extends Authenticator {
  securityLevel: SecurityLevel;
  /** Every prompt shown so far. */
  requests: AuthenticationRequest[];
  /** The user's response to a prompt. */
  respond(request: AuthenticationRequest): Promise<AuthenticationResult>;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    securityLevel: 'biometric',
    requests: [],
    respond: async () => 'success',
    getSecurityLevel: async () => authenticator.securityLevel,
    async authenticate(request) {
      const { securityLevel } = authenticator;
      const canPrompt =
        securityLevel === 'biometric' || (securityLevel === 'passcode' && request.allowsPasscode);
      if (!canPrompt) return 'passcodeRequired';
      authenticator.requests.push(request);
      return authenticator.respond(request);
    },
  };
  return authenticator;
}
