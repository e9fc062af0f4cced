export const common = {
  back: 'Back',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  dismiss: 'Dismiss',
  retry: 'Try again',
  info: 'Info',
  guide: 'How to Use',
  gotIt: 'Got it',
  name: 'Name',
  nameLength: 'Use 1–{{max}} characters.',
  messages: 'Messages',
  openSettings: 'Open system settings',
  seconds: '{{seconds}} s',
  saveFailed: 'Couldn’t save that change. Free up some storage, then try again.',
  halt: {
    crashed: 'Something went wrong. Your sessions are safe.',
    otherTab: 'The app is open in another tab. Close that tab, then try again.',
    newerData:
      'Your sessions were saved by a newer version of the app. Update the app to open them. Nothing has been deleted.',
    unreadable:
      'Your sessions couldn’t be opened. Nothing has been deleted. Check that there is free storage, then try again.',
  },
};
