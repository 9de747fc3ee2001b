export const more = {
  organize: 'Organize',
  manageTags: 'Manage tags',
  spending: 'Spending by tag',
  services: 'Services',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  version: 'Version {{version}}',
} as const;
