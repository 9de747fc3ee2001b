/**
 * The screens that the release bundles are driven through, as the demo customer. To add one, add a line: `taps` are
 * the controls that lead there, `shows` is a line of its text, and `view` is a native view that it must hold. A string
 * matches the start of a name. Each tap after the tab must open a screen, which the tour leaves with Back.
 */
export const TOUR = [
  { taps: ['Home'], shows: 'Total cash' },
  { taps: ['Home', 'Everyday'], shows: /^[-+]\$\d/ },
  { taps: ['Home', 'Everyday', /-\$\d/], shows: 'Note' },
  { taps: ['Home', 'Everyday', /-\$\d/, /split/i], shows: 'Save split' },
  { taps: ['Home', 'Search'], shows: /^[-+]\$\d/ },
  { taps: ['Home', 'Add outside account'], shows: 'Nickname' },
  { taps: ['Home', /Balance stated/, 'Past imports'], shows: 'Choose a file' },
  { taps: ['Home', 'Net worth'], shows: 'Owned' },
  { taps: ['Home', /possible transfer/], shows: 'Not a transfer' },
  { taps: ['Move money'], shows: 'Amount' },
  { taps: ['Home', 'Harbor Self Storage', 'Edit'], shows: 'Only this one' },
  { taps: ['Deposit'], shows: 'Amount' },
  { taps: ['Cards'], shows: 'Reorder' },
  { taps: ['Deposit', /Rejected/], shows: 'Confirmation code' },
  { taps: ['More', 'Manage tags'], shows: /^\d+ transactions/ },
  { taps: ['More', 'Manage tags', 'Tag by merchant'], shows: /^\d+ purchases/ },
  { taps: ['More', 'Spending by tag'], shows: 'This month' },
  { taps: ['More', 'Receipts'], shows: 'Waiting' },
  { taps: ['More', 'Receipts', 'Choose a'], shows: /^[-+]\$\d/ },
  { taps: ['More', 'Alerts'], shows: /\$\d/ },
  { taps: ['More', 'Statements', / 20\d\d/], shows: 'Save', view: 'RNCWebView' },
  { taps: ['More', 'Locations'], shows: /\d mi/, view: 'RNMapsMapView' },
  { taps: ['More', 'Signed-in devices'], shows: 'This device' },
];
