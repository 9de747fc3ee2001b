export const crash = {
  title: 'Something went wrong',
  body: 'The app ran into a problem. If you were sending money or depositing a check, look at its status before you send it again.',
  restart: 'Back to the app',
} as const;
