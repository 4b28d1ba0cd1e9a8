export function SignOutRedirect() {
  return null;
}
