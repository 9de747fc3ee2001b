import { forgetPushes } from '../../../core/device/notifications';
import { onWipe } from '../../../core/storage/wipe';

// Imported by the root: a wipe at the lock screen comes before any signed-in code has loaded.
onWipe(() => forgetPushes());
