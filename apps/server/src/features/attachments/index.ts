import { attachmentEndpoints } from '@bank/contract/wire/attachments';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const attachments: Feature = { routes: routes(attachmentEndpoints, {}) };
