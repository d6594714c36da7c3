const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

interface PasswordRuleResult {
  rule: 'minLength' | 'letter' | 'digit';
  isMet: boolean;
}

export function checkPasswordRules(password: string): PasswordRuleResult[] {
  return [
    // The server counts code points, not UTF-16 units.
    { rule: 'minLength', isMet: [...password].length >= MIN_PASSWORD_LENGTH },
    { rule: 'letter', isMet: /\p{L}/u.test(password) },
    { rule: 'digit', isMet: /\p{Nd}/u.test(password) },
  ];
}
