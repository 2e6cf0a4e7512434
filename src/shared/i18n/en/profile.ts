export const profile = {
  title: 'Profile',
  role: { driver: 'Driver', dispatcher: 'Dispatcher' },
  sync: 'Sync',
  settings: 'Settings',
  language: 'Language',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  confirmSignOut: 'Yes, sign out',
  signOutMessage: "You'll need signal and your password to sign in again.",
  unsyncedWarning_one:
    '{{count}} item is not synced. It stays on this phone, and your dispatcher will not see it until you sign in here again.',
  unsyncedWarning_other:
    '{{count}} items are not synced. They stay on this phone, and your dispatcher will not see them until you sign in here again.',
};
