export function getEmailDomain(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}
