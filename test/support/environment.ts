import { ADMIN_EMAIL } from './world';

export function serverEnvironment(database: { url: string }, smtp: { url: string }, port: number) {
  return {
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Shopbell <bell@example.com>',
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    FIRST_ADMIN_EMAIL: ADMIN_EMAIL,
    HOST: '127.0.0.1',
    PORT: String(port),
    ALLOWED_PRIVATE_HOSTS: '127.0.0.1',
  };
}
