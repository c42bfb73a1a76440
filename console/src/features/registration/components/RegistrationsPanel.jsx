export function RegistrationsPanel() {
  return null;
}
