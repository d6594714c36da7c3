import accounts from '../../dev/accounts.json';

export interface Credentials {
  email: string;
  password: string;
}

export const [employee, colleague] = accounts.filter(account => account.role === 'employee');
export const [admin] = accounts.filter(account => account.role === 'admin');
